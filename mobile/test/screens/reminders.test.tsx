import { act, fireEvent, screen } from "@testing-library/react-native";
import { scheduleNotificationAsync } from "expo-notifications";
import { Switch } from "react-native";
import { addCheckedMeal, installClipHandlers, MATCH, NO_MATCH } from "../fake-api/clips";
import {
  BLOCKED_PERMISSION,
  emitNotificationTap,
  GRANTED_PERMISSION,
  listPendingRequests,
  listTriggerTimes,
  mockNotifications,
} from "../mocks/expoNotifications";
import {
  advanceTime,
  enterText,
  fakeApi,
  pressButton,
  renderApp,
  setCurrentTime,
  setForeground,
  setOnline,
  TODAY,
  TOMORROW,
  YESTERDAY,
} from "../support";
import { CAPTURE_URL, submitClip } from "../support/capture";
import { flushUpdates } from "../support/interactions";
import { selectTime } from "../support/timePicker";

function listSlotTriggerTimes(slot) {
  return listPendingRequests("meal")
    .filter(request => request.content.data.slot === slot)
    .map(request => request.trigger.date.toISOString());
}

function listSwitchProps() {
  return screen.UNSAFE_getAllByType(Switch).map(element => element.props);
}

async function tapNotification(request) {
  act(() => emitNotificationTap(request));
  await flushUpdates();
}

async function returnToForeground() {
  await setForeground(false);
  await setForeground(true);
}

describe("with the permission granted", () => {
  beforeEach(() => {
    mockNotifications.permission = GRANTED_PERMISSION;
    installClipHandlers();
  });

  it("skips a done meal on its own date only", async () => {
    fakeApi.addMeal({ slot: "lunch", status: "done" });

    await renderApp();

    expect(listSlotTriggerTimes("lunch")[0]).toBe(`${TOMORROW}T13:00:00.000Z`);
  });

  it("keeps today's reminder when the same slot of the previous date is done", async () => {
    jest.setSystemTime(new Date(`${TODAY}T01:00Z`));
    fakeApi.addMeal({ date: YESTERDAY, slot: "dinner", status: "done" });

    await renderApp();

    expect(listSlotTriggerTimes("dinner")[0]).toBe(`${TODAY}T19:00:00.000Z`);
  });

  it("keeps the reminder of a failed meal", async () => {
    addCheckedMeal({ slot: "lunch" }, NO_MATCH);

    await renderApp();

    expect(listSlotTriggerTimes("lunch")[0]).toBe(`${TODAY}T13:00:00.000Z`);
  });

  it("cancels a meal's reminder when its clip is submitted", async () => {
    fakeApi.addMeal({ slot: "lunch" });
    await renderApp({ url: `/capture?date=${TODAY}&slot=lunch` });

    await submitClip();

    expect(listSlotTriggerTimes("lunch")[0]).toBe(`${TOMORROW}T13:00:00.000Z`);
  });

  it("reschedules when a meal time changes", async () => {
    await renderApp({ url: "/settings" });

    await pressButton(/Lunch/);
    await selectTime("12:15");

    expect(listSlotTriggerTimes("lunch").slice(0, 2)).toEqual([`${TODAY}T12:15:00.000Z`, `${TOMORROW}T12:15:00.000Z`]);
  });

  it("reschedules when the time zone changes", async () => {
    await renderApp({ url: "/settings" });

    await pressButton(/Time zone/);
    await enterText("Search by city or country", "tokyo");
    await pressButton(/Tokyo/);

    expect(listSlotTriggerTimes("lunch")[0]).toBe(`${TOMORROW}T04:00:00.000Z`);
  });

  it("cancels only the reminders of a slot that is switched off", async () => {
    await renderApp({ url: "/settings" });

    fireEvent(screen.getByLabelText("Lunch reminder"), "valueChange", false);
    await flushUpdates();

    const scheduledSlots = new Set(listPendingRequests("meal").map(request => request.content.data.slot));
    expect(scheduledSlots).toEqual(new Set(["breakfast", "dinner"]));
  });

  it("extends the schedule when the date changes", async () => {
    await renderApp();
    expect(listTriggerTimes("meal").at(-1)).toBe("2027-01-30T19:00:00.000Z");

    await setCurrentTime(`${TOMORROW}T07:00Z`);

    expect(listTriggerTimes("meal").at(-1)).toBe("2027-01-31T19:00:00.000Z");
  });

  it("does not reschedule while its inputs are unchanged", async () => {
    fakeApi.addMeal({ slot: "breakfast", status: "done" });
    await renderApp();
    scheduleNotificationAsync.mockClear();

    await advanceTime(120_000);
    await returnToForeground();

    expect(scheduleNotificationAsync).not.toHaveBeenCalled();
  });

  it("reports a scheduling failure", async () => {
    scheduleNotificationAsync.mockRejectedValueOnce(new Error("scheduling failed"));

    await renderApp();

    expect(screen.getByText(/couldn't update your reminders/)).toBeOnTheScreen();
  });

  it("cancels all notifications when the session is revoked", async () => {
    await renderApp();

    fakeApi.state.tokens = null;
    await advanceTime(60_000);
    await returnToForeground();

    expect(mockNotifications.pendingRequests.size).toBe(0);
  });

  describe("tap", () => {
    const lunchRequest = { content: { data: { date: TODAY, slot: "lunch" } } };

    it("opens Capture for the reminder's meal", async () => {
      fakeApi.addMeal({ slot: "lunch" });
      const app = await renderApp();

      await tapNotification(listPendingRequests("meal")[0]);

      expect(app.getPathnameWithParams()).toBe(`/capture?date=${TODAY}&slot=lunch`);
    });

    it("opens Capture on a cold start", async () => {
      fakeApi.addMeal({ slot: "lunch" });
      emitNotificationTap(lunchRequest);

      const app = await renderApp();

      expect(app.getPathnameWithParams()).toBe(`/capture?date=${TODAY}&slot=lunch`);
    });

    it("opens Check result for a meal that is done", async () => {
      addCheckedMeal({ slot: "lunch" }, MATCH);
      const app = await renderApp();

      await tapNotification(lunchRequest);

      expect(app.getPathname()).toBe("/check-result");
    });
  });

  describe("upload warning", () => {
    beforeEach(async () => {
      fakeApi.addMeal({ slot: "breakfast" });
      await renderApp({ url: CAPTURE_URL });
      await setOnline(false);
      await submitClip();
    });

    it("states the deadline of a queued clip", () => {
      expect(listPendingRequests("uploadWarning")[0].content.body).toMatch(/before 0?3:00/);
    });

    it("is cancelled by the upload", async () => {
      await setOnline(true);

      expect(listPendingRequests("uploadWarning")).toEqual([]);
    });
  });
});

describe("without the permission", () => {
  it("schedules nothing", async () => {
    await renderApp();

    expect(mockNotifications.pendingRequests.size).toBe(0);
  });

  it("schedules once the permission is granted in Settings", async () => {
    await renderApp({ url: "/settings" });

    await pressButton("Allow notifications");

    expect(listTriggerTimes("meal")).toContain(`${TODAY}T13:00:00.000Z`);
  });
});

describe("with the permission blocked", () => {
  const openSettings = jest.fn();

  beforeEach(async () => {
    mockNotifications.permission = BLOCKED_PERMISSION;
    await renderApp({ url: "/settings", services: { openSettings } });
  });

  it("disables the switches with an explanation", () => {
    expect(listSwitchProps()).toMatchObject(Array(3).fill({ disabled: true, value: false }));
    expect(screen.getByText(/Notifications are turned off/)).toBeOnTheScreen();
  });

  it("links to the system settings", async () => {
    await pressButton("Open settings");

    expect(openSettings).toHaveBeenCalled();
  });

  it("enables the switches after a grant in the system settings", async () => {
    mockNotifications.permission = GRANTED_PERMISSION;

    await returnToForeground();

    expect(listSwitchProps()).toMatchObject(Array(3).fill({ disabled: false, value: true }));
  });
});
