export { FilerThreadScreen as default } from "@/components/messages/FilerThreadScreen";
