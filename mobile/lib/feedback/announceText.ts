import { AccessibilityInfo, Platform } from "react-native";

/** Has a screen reader speak text. VoiceOver drops an announcement that is not queued when its focus moves. */
export function announceText(text: string): void {
  if (Platform.OS === "ios") AccessibilityInfo.announceForAccessibilityWithOptions(text, { queue: true });
  else AccessibilityInfo.announceForAccessibility(text);
}
