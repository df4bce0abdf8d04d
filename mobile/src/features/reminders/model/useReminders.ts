import { MEAL_SLOTS, type Settings } from "@triplate/contract";
import { router } from "expo-router";
import { useEffect } from "react";
import { useQueuedClips } from "@/entities/clip";
import { useCalendar } from "@/entities/day";
import { canSubmitClip, usePlan } from "@/entities/meal";
import { useSessionStore } from "@/entities/session";
import { useSettingsQuery } from "@/entities/user";
import { usePermission } from "@/shared/device";
import { i18n } from "@/shared/i18n";
import type { ReminderTimes } from "@/shared/reminders";
import { useServices } from "@/shared/services";
import { showToast } from "@/shared/ui";
import { useStableValue } from "./useStableValue";

function getReminderTimes(settings: Settings): ReminderTimes {
  const enabledSlots = MEAL_SLOTS.filter(slot => settings.remindersOn[slot]);
  return Object.fromEntries(enabledSlots.map(slot => [slot, settings[slot]]));
}

function showSchedulingError(): void {
  showToast(i18n.t("reminders:schedulingFailed"), "warning");
}

function useMealReminders(isPermitted: boolean): void {
  const { reminders } = useServices();
  const { data: settings } = useSettingsQuery();
  const { today } = useCalendar();
  const submittedMeals = usePlan().meals.filter(meal => !canSubmitClip(meal.status));
  const queuedClips = useQueuedClips();
  const skippedMeals = useStableValue([...submittedMeals, ...queuedClips].map(({ date, slot }) => ({ date, slot })));

  // `today` is a dependency so that each new date extends the schedule.
  useEffect(() => {
    if (!isPermitted || !settings) return;
    reminders.schedule(getReminderTimes(settings), settings.timeZone, skippedMeals).catch(showSchedulingError);
  }, [reminders, isPermitted, settings, skippedMeals, today]);
}

function useUploadWarnings(isPermitted: boolean): void {
  const { reminders } = useServices();
  const { days } = useCalendar();
  const uploads = useStableValue(
    useQueuedClips().flatMap(({ date, slot, capturedAt }) => {
      const closesAt = days.find(day => day.date === date)?.closesAt;
      return closesAt ? [{ date, slot, capturedAt, closesAt }] : [];
    }),
  );

  useEffect(() => {
    if (isPermitted) reminders.scheduleUploadWarnings(uploads).catch(showSchedulingError);
  }, [reminders, isPermitted, uploads]);
}

/** Keeps the local notifications in sync with the signed-in account, and opens the meal of a tapped one. */
export function useReminders(): void {
  const { reminders } = useServices();
  const isPermitted = usePermission(reminders).state === "granted";
  useMealReminders(isPermitted);
  useUploadWarnings(isPermitted);

  // Capture redirects to Check result if the meal already has a clip.
  useEffect(() => reminders.subscribeToTaps(params => router.push({ pathname: "/capture", params })), [reminders]);

  // This includes a revoked session, which is how a deletion on another phone reaches this one.
  useEffect(
    () =>
      useSessionStore.subscribe(({ isSignedIn }) => {
        if (!isSignedIn) void reminders.cancelAll();
      }),
    [reminders],
  );
}
