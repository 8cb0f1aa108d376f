export { StaffAccountScreen as default } from "@/components/auth/StaffAccountScreen";
