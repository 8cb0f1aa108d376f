export { DeleteAccountScreen as default } from "@/components/dataRights/DeleteAccountScreen";
