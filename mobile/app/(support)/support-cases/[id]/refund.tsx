export { RefundScreen as default } from "@/components/support/RefundScreen";
