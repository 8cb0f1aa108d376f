export { ThreadListScreen as default } from "@/components/messages/ThreadListScreen";
