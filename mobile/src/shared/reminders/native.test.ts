import { addDaysToDate, DEFAULT_MEAL_TIMES, listDates, MEAL_SLOTS } from "@triplate/contract";
import * as Notifications from "expo-notifications";
import { START_TIME, TODAY, TOMORROW } from "../../../test/fake-api/fixtures";
import {
  emitNotificationTap,
  listPendingRequests,
  listTriggerTimes,
  mockNotifications,
} from "../../../test/mocks/expoNotifications";
import { nativeReminders } from "./native";

const IOS_PENDING_LIMIT = 64;

function createUpload({ date = TODAY, slot = "breakfast", capturedAt = START_TIME } = {}) {
  return { date, slot, capturedAt, closesAt: `${addDaysToDate(date, 1)}T03:00:00.000Z` };
}

describe("schedule", () => {
  it("omits the times that have passed", async () => {
    await nativeReminders.schedule(DEFAULT_MEAL_TIMES, "UTC", []);

    expect(listTriggerTimes("meal")[0]).toBe(`${TODAY}T13:00:00.000Z`);
  });

  it("covers every meal of the next 14 days", async () => {
    const dates = listDates({ from: TOMORROW, to: addDaysToDate(TODAY, 14) });
    const expectedMeals = dates.flatMap(date => MEAL_SLOTS.map(slot => ({ date, slot })));

    await nativeReminders.schedule(DEFAULT_MEAL_TIMES, "UTC", []);

    expect(listPendingRequests("meal").map(request => request.content.data)).toEqual(
      expect.arrayContaining(expectedMeals),
    );
  });

  it("keeps the wall-clock time across a daylight-saving transition", async () => {
    jest.setSystemTime(new Date("2027-03-13T06:00Z"));

    await nativeReminders.schedule({ breakfast: "08:00" }, "America/New_York", []);

    expect(listTriggerTimes("meal").slice(0, 2)).toEqual(["2027-03-13T13:00:00.000Z", "2027-03-14T12:00:00.000Z"]);
  });

  it("applies only the last of 50 overlapping calls", async () => {
    await nativeReminders.schedule({ dinner: "20:00" }, "UTC", []);
    const expectedTimes = listTriggerTimes("meal");

    const earlierCalls = Array.from({ length: 49 }, () =>
      nativeReminders.schedule(DEFAULT_MEAL_TIMES, "Asia/Tokyo", []),
    );
    await Promise.all([...earlierCalls, nativeReminders.schedule({ dinner: "20:00" }, "UTC", [])]);

    expect(listTriggerTimes("meal")).toEqual(expectedTimes);
  });

  it("stays below the iOS limit with a queued clip in every slot of two open dates", async () => {
    const capturedAt = `${TOMORROW}T00:30:00.000Z`;
    jest.setSystemTime(new Date(capturedAt));
    const uploads = [TODAY, TOMORROW].flatMap(date => MEAL_SLOTS.map(slot => createUpload({ date, slot, capturedAt })));

    await nativeReminders.schedule(DEFAULT_MEAL_TIMES, "UTC", []);
    await nativeReminders.scheduleUploadWarnings(uploads);

    expect(mockNotifications.pendingRequests.size).toBeLessThan(IOS_PENDING_LIMIT);
  });

  it("keeps the upload warnings", async () => {
    await nativeReminders.scheduleUploadWarnings([createUpload()]);

    await nativeReminders.schedule({}, "UTC", []);

    expect(listPendingRequests("uploadWarning")).toHaveLength(2);
  });

  it("succeeds after an earlier call has failed", async () => {
    Notifications.scheduleNotificationAsync.mockRejectedValueOnce(new Error("scheduling failed"));
    await expect(nativeReminders.schedule(DEFAULT_MEAL_TIMES, "UTC", [])).rejects.toThrow("scheduling failed");

    await nativeReminders.schedule(DEFAULT_MEAL_TIMES, "UTC", []);

    expect(listTriggerTimes("meal")).toContain(`${TODAY}T13:00:00.000Z`);
  });
});

describe("scheduleUploadWarnings", () => {
  it("warns 15 minutes after the latest capture and 5 hours before the deadline", async () => {
    const laterUpload = createUpload({ slot: "lunch", capturedAt: `${TODAY}T10:05:00.000Z` });

    await nativeReminders.scheduleUploadWarnings([createUpload(), laterUpload]);

    expect(listTriggerTimes("uploadWarning")).toEqual([`${TODAY}T10:20:00.000Z`, `${TODAY}T22:00:00.000Z`]);
  });

  it("omits a warning that would fire after the deadline", async () => {
    const capturedAt = `${TOMORROW}T02:50:00.000Z`;
    jest.setSystemTime(new Date(capturedAt));

    await nativeReminders.scheduleUploadWarnings([createUpload({ capturedAt })]);

    expect(listPendingRequests("uploadWarning")).toEqual([]);
  });
});

describe("cancelAll", () => {
  it("also cancels the notifications of a schedule call in progress", async () => {
    await Promise.all([nativeReminders.schedule(DEFAULT_MEAL_TIMES, "UTC", []), nativeReminders.cancelAll()]);

    expect(mockNotifications.pendingRequests.size).toBe(0);
  });

  it("dismisses the delivered notifications", async () => {
    await nativeReminders.cancelAll();

    expect(Notifications.dismissAllNotificationsAsync).toHaveBeenCalled();
  });
});

describe("subscribeToTaps", () => {
  it("reports the launch tap to the first subscriber only", () => {
    const listener = jest.fn();
    emitNotificationTap({ content: { data: { date: TODAY, slot: "lunch" } } });

    nativeReminders.subscribeToTaps(listener);
    nativeReminders.subscribeToTaps(listener);

    expect(listener.mock.calls).toEqual([[{ date: TODAY, slot: "lunch" }]]);
  });

  it("ignores a notification whose data is not a meal", () => {
    const listener = jest.fn();
    nativeReminders.subscribeToTaps(listener);

    emitNotificationTap({ content: { data: { date: TODAY, slot: "brunch" } } });

    expect(listener).not.toHaveBeenCalled();
  });
});
