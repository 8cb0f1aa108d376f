export { ConfirmDeletionScreen as default } from "@/components/dataRights/ConfirmDeletionScreen";
