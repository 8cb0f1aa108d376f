export { FilerSettingsScreen as default } from "@/components/settings/FilerSettingsScreen";
