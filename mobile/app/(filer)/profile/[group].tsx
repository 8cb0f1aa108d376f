export { ProfileScreen as default } from "@/components/settings/ProfileScreen";
