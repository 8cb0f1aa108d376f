export { PasswordResetScreen as default } from "@/components/auth/PasswordResetScreen";
