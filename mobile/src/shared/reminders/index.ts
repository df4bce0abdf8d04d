export { buildMealReminders, buildUploadWarnings, type LocalNotification } from "./localNotifications";
export type { QueuedUpload, Reminders, ReminderTimes } from "./reminders";
