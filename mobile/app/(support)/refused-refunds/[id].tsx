export { TransferScreen as default } from "@/components/support/TransferScreen";
