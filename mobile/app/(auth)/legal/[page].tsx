export { LegalScreen as default } from "@/components/legal/LegalScreen";
