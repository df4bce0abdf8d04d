import { addDaysToDate, listDates, MEAL_SLOTS } from "@triplate/contract";
import { addMinutes } from "date-fns/addMinutes";
import { subHours } from "date-fns/subHours";
import { formatTime, i18n } from "../i18n";
import type { MealSlotParams } from "../navigation";
import type { QueuedUpload, ReminderTimes } from "./reminders";
import { createZoneConverter } from "./zonedTime";

// iOS keeps 64 pending notifications: this allows 54 reminders, and two open dates add 4 upload warnings.
const REMINDER_DAY_COUNT = 18;
const WARNING_DELAY_MINUTES = 15;
// A day closes at 03:00, so the last warning is at 22:00, while the user is still awake.
const WARNING_LEAD_TIME_HOURS = 5;

export interface LocalNotification {
  id: string;
  title: string;
  body: string;
  triggerTime: Date;
  /** The meal that a tap opens. */
  meal: MealSlotParams;
}

/** Builds one dated notification per meal, because a repeating trigger cannot skip a date. */
export function buildMealReminders(
  times: ReminderTimes,
  timeZone: string,
  skippedMeals: MealSlotParams[],
  currentTime: Date,
): LocalNotification[] {
  const zoneConverter = createZoneConverter(timeZone);
  const today = zoneConverter.getLocalDate(currentTime);
  return listDates({ from: today, to: addDaysToDate(today, REMINDER_DAY_COUNT - 1) })
    .flatMap(date => MEAL_SLOTS.map(slot => ({ date, slot })))
    .flatMap(({ date, slot }) => {
      const time = times[slot];
      if (!time || skippedMeals.some(meal => meal.date === date && meal.slot === slot)) return [];
      return {
        id: `${date}:${slot}`,
        title: i18n.t(`reminders:meal.titles.${slot}`),
        body: i18n.t("reminders:meal.body"),
        triggerTime: zoneConverter.getInstant(date, time),
        meal: { date, slot },
      };
    })
    .filter(({ triggerTime }) => triggerTime > currentTime);
}

/** Builds up to two warnings per date: soon after its latest capture, and in its evening. */
export function buildUploadWarnings(uploads: QueuedUpload[], currentTime: Date): LocalNotification[] {
  const latestUploadByDate = new Map(uploads.map(upload => [upload.date, upload]));
  return [...latestUploadByDate.values()].flatMap(({ date, slot, capturedAt, closesAt }) => {
    const deadline = new Date(closesAt);
    return [addMinutes(capturedAt, WARNING_DELAY_MINUTES), subHours(deadline, WARNING_LEAD_TIME_HOURS)]
      .filter(triggerTime => triggerTime > currentTime && triggerTime < deadline)
      .map(triggerTime => ({
        id: `${date}:${triggerTime.getTime()}`,
        title: i18n.t("reminders:uploadWarning.title"),
        body: i18n.t("reminders:uploadWarning.body", { deadline: formatTime(deadline) }),
        triggerTime,
        meal: { date, slot },
      }));
  });
}
