export { StaffLayout as default } from "@/components/app/StaffLayout";

// The tabs lie beneath a screen that a link opens.
export const unstable_settings = { anchor: "(tabs)" };
