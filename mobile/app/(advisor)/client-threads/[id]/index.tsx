export { AdvisorThreadScreen as default } from "@/components/messages/AdvisorThreadScreen";
