import { create } from "zustand";
import type { MealSlotParams } from "@/shared/navigation";
import { buildMealReminders, buildUploadWarnings, type LocalNotification, type Reminders } from "@/shared/reminders";

const PERMISSION_KEY = "notificationPermission";

interface NotificationSchedule {
  mealReminders: LocalNotification[];
  uploadWarnings: LocalNotification[];
}

const tapListeners = new Set<(meal: MealSlotParams) => void>();

/** The preview fires no notification. The dev panel lists this schedule instead. */
export const useScheduleStore = create<NotificationSchedule>(() => ({ mealReminders: [], uploadWarnings: [] }));

export function simulateNotificationTap({ meal }: LocalNotification): void {
  tapListeners.forEach(listener => listener(meal));
}

export const browserReminders: Reminders = {
  getPermission: async () => (localStorage.getItem(PERMISSION_KEY) ? "granted" : "undetermined"),
  async requestPermission() {
    localStorage.setItem(PERMISSION_KEY, "granted");
    return "granted";
  },
  async schedule(times, timeZone, skipDone) {
    useScheduleStore.setState({ mealReminders: buildMealReminders(times, timeZone, skipDone, new Date()) });
  },
  async scheduleUploadWarnings(uploads) {
    useScheduleStore.setState({ uploadWarnings: buildUploadWarnings(uploads, new Date()) });
  },
  async cancelAll() {
    useScheduleStore.setState(useScheduleStore.getInitialState());
  },
  subscribeToTaps(listener) {
    tapListeners.add(listener);
    return () => tapListeners.delete(listener);
  },
};
