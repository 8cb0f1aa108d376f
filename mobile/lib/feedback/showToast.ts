import { Platform } from "react-native";
import { toast } from "sonner-native";

import { announceText } from "./announceText";

export function showToast(title: string, options: { description?: string; duration?: number } = {}): void {
  toast(title, options);
  // A toast is a live region, which iOS does not have.
  if (Platform.OS === "ios") announceText([title, options.description].filter(Boolean).join(". "));
}
