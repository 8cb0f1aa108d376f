import * as ScreenCapture from "expo-screen-capture";
import { Platform } from "react-native";

const MAX_BLUR_INTENSITY = 1;

/** iOS blurs the app while it is inactive. Android's only means, FLAG_SECURE, blocks screenshots as well. */
export function hideFromAppSwitcher(): () => void {
  if (Platform.OS === "ios") {
    void ScreenCapture.enableAppSwitcherProtectionAsync(MAX_BLUR_INTENSITY);
    return () => void ScreenCapture.disableAppSwitcherProtectionAsync();
  }
  void ScreenCapture.preventScreenCaptureAsync();
  // The flag belongs to the activity, so this rejects when the activity has ended. The next one sets it again.
  return () => void ScreenCapture.allowScreenCaptureAsync().catch(() => undefined);
}
