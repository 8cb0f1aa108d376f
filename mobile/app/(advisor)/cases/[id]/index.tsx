export { CaseScreen as default } from "@/components/console/CaseScreen";
