import * as Notifications from "expo-notifications";
import { getPermissionState } from "../device";
import { i18n } from "../i18n";
import { mealSlotParamsSchema, type MealSlotParams } from "../navigation";
import { buildMealReminders, buildUploadWarnings, type LocalNotification } from "./localNotifications";
import type { Reminders } from "./reminders";

/** An Android channel, and on both platforms the prefix of its notifications' identifiers. */
type ChannelId = "meal" | "uploadWarning";

let lastOperation: Promise<unknown> = Promise.resolve();

// Without a handler, nothing is shown while the app is in the foreground.
Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: true,
    shouldSetBadge: false,
  }),
});

/** Serializes changes to the schedule, so that the last of several overlapping calls determines it. */
function enqueueOperation(runOperation: () => Promise<void>): Promise<void> {
  const operation = lastOperation.then(runOperation);
  lastOperation = Promise.allSettled([operation]);
  return operation;
}

async function createChannel(channelId: ChannelId): Promise<void> {
  await Notifications.setNotificationChannelAsync(channelId, {
    name: i18n.t(`reminders:${channelId}.channel`),
    importance: Notifications.AndroidImportance.HIGH,
  });
}

async function replaceNotifications(channelId: ChannelId, notifications: LocalNotification[]): Promise<void> {
  const identifierPrefix = `${channelId}:`;
  const identifiers = notifications.map(({ id }) => identifierPrefix + id);
  for (const { identifier } of await Notifications.getAllScheduledNotificationsAsync()) {
    const isObsolete = identifier.startsWith(identifierPrefix) && !identifiers.includes(identifier);
    if (isObsolete) await Notifications.cancelScheduledNotificationAsync(identifier);
  }

  await createChannel(channelId);
  // A request replaces the pending one with its identifier, so an interruption here loses no notification.
  for (const { id, title, body, triggerTime, meal } of notifications) {
    await Notifications.scheduleNotificationAsync({
      identifier: identifierPrefix + id,
      content: { title, body, sound: true, data: meal },
      trigger: { type: Notifications.SchedulableTriggerInputTypes.DATE, date: triggerTime, channelId },
    });
  }
}

async function removeAllNotifications(): Promise<void> {
  await Notifications.cancelAllScheduledNotificationsAsync();
  await Notifications.dismissAllNotificationsAsync();
}

function subscribeToTaps(listener: (meal: MealSlotParams) => void): () => void {
  function handleResponse({ notification }: Notifications.NotificationResponse): void {
    // Otherwise the next subscriber would receive this tap again.
    Notifications.clearLastNotificationResponse();
    const { data: meal } = mealSlotParamsSchema.safeParse(notification.request.content.data);
    if (meal) listener(meal);
  }

  const launchResponse = Notifications.getLastNotificationResponse();
  if (launchResponse) handleResponse(launchResponse);
  const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
  return () => subscription.remove();
}

// The system fires notifications by the device's clock, so that clock decides which times have passed.
export const nativeReminders: Reminders = {
  getPermission: async () => getPermissionState(await Notifications.getPermissionsAsync()),
  async requestPermission() {
    // Android shows the permission prompt only once the app has a notification channel.
    await createChannel("meal");
    return getPermissionState(await Notifications.requestPermissionsAsync());
  },
  schedule: (times, timeZone, skipDone) =>
    enqueueOperation(() => replaceNotifications("meal", buildMealReminders(times, timeZone, skipDone, new Date()))),
  scheduleUploadWarnings: uploads =>
    enqueueOperation(() => replaceNotifications("uploadWarning", buildUploadWarnings(uploads, new Date()))),
  cancelAll: () => enqueueOperation(removeAllNotifications),
  subscribeToTaps,
};
