import * as Notifications from "expo-notifications";
import type { Reminders } from ".";
import { getPermissionState } from "../device";
import { i18n } from "../i18n";

const CHANNEL_ID = "reminders";

export const nativeReminders: Reminders = {
  getPermission: async () => getPermissionState(await Notifications.getPermissionsAsync()),
  async requestPermission() {
    // Android shows the permission prompt only once the app has a notification channel.
    await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
      name: i18n.t("reminderChannel"),
      importance: Notifications.AndroidImportance.HIGH,
    });
    return getPermissionState(await Notifications.requestPermissionsAsync());
  },
};
