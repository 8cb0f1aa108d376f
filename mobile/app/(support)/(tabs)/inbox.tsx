export { InboxScreen as default } from "@/components/messages/InboxScreen";
