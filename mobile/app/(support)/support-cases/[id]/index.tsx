export { SupportCaseScreen as default } from "@/components/support/SupportCaseScreen";
