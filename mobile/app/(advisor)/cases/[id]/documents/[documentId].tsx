export { CaseDocumentScreen as default } from "@/components/console/CaseDocumentScreen";
