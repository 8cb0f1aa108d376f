export { SupportThreadScreen as default } from "@/components/messages/SupportThreadScreen";
