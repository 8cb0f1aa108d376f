export { OpenCasesScreen as default } from "@/components/support/OpenCasesScreen";
