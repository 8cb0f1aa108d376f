export { ExportScreen as default } from "@/components/dataRights/ExportScreen";
