export { CorrectionScreen as default } from "@/components/support/CorrectionScreen";
