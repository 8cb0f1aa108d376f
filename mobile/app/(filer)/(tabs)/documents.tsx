export { DocumentsTab as default } from "@/components/documents/DocumentsTab";
