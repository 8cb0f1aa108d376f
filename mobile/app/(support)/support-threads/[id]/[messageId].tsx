export { AttachmentScreen as default } from "@/components/messages/AttachmentScreen";
