export { PasswordScreen as default } from "@/components/settings/PasswordScreen";
