export { StaffLayout as default } from "@/components/app/StaffLayout";

// A deep link pushes its screen on top of the tabs.
export const unstable_settings = { anchor: "(tabs)" };
