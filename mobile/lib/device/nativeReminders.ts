import * as Notifications from "expo-notifications";
import { Platform } from "react-native";

import type { DeviceReminders, Reminder } from "./types";

const CHANNEL_ID = "deadlines";

let lastReplacement: Promise<unknown> = Promise.resolve();

Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: true,
    shouldSetBadge: false,
  }),
});

async function hasAccess(): Promise<boolean> {
  return (await Notifications.getPermissionsAsync()).granted;
}

async function replaceScheduled(reminders: Reminder[]): Promise<void> {
  await Notifications.cancelAllScheduledNotificationsAsync();
  if (reminders.length === 0 || !(await hasAccess())) return;
  for (const { timeMs, title, body, link } of reminders) {
    await Notifications.scheduleNotificationAsync({
      content: { title, body, sound: true, data: link },
      trigger: { type: Notifications.SchedulableTriggerInputTypes.DATE, date: timeMs, channelId: CHANNEL_ID },
    });
  }
}

export const nativeReminders: DeviceReminders = {
  hasAccess,
  async requestAccess(channelName) {
    // Android 13 asks the user only once a channel exists.
    if (Platform.OS === "android") {
      const importance = Notifications.AndroidImportance.DEFAULT;
      await Notifications.setNotificationChannelAsync(CHANNEL_ID, { name: channelName, importance });
    }
    return (await Notifications.requestPermissionsAsync({ ios: { allowAlert: true, allowSound: true } })).granted;
  },
  replaceAll(reminders) {
    const replacement = lastReplacement.then(() => replaceScheduled(reminders));
    lastReplacement = replacement.catch(() => undefined);
    return replacement;
  },
  addTapListener(listener) {
    function handleResponse(response: Notifications.NotificationResponse | null): void {
      if (!response) return;
      Notifications.clearLastNotificationResponse();
      listener(response.notification.request.content.data ?? {});
    }
    const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
    handleResponse(Notifications.getLastNotificationResponse());
    return () => subscription.remove();
  },
};
