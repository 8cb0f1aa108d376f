export { EmailScreen as default } from "@/components/settings/EmailScreen";
