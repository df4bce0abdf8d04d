import { screen } from "@testing-library/react-native";
import { mockCamera } from "../mocks/expoCamera";
import { mockCalendar } from "../mocks/expoLocalization";
import { mockNotifications } from "../mocks/expoNotifications";
import { enterText, fakeApi, pressButton, renderApp, restartApp, setOnline } from "../support";
import { signInByEmail } from "../support/signIn";
import { selectTime } from "../support/timePicker";

beforeEach(() => {
  mockCamera.permission = "undetermined";
});

describe("Onboarding of a new account", () => {
  beforeEach(async () => {
    fakeApi.state.user.onboarded = false;
    mockCalendar.timeZone = "Europe/London";
    await renderApp({ isSignedIn: false });
    await signInByEmail();
  });

  it.each(["Not medical advice", "The meal check is automated", "The coach is automated"])("starts with %j", title => {
    expect(screen.getByText(title)).toBeOnTheScreen();
  });

  it("restarts if the app was terminated before completion", async () => {
    await restartApp();
    expect(screen).toHavePathname("/onboarding");
  });

  describe("meal times step", () => {
    beforeEach(() => pressButton("Continue"));

    it("saves the default times and the device's time zone", async () => {
      await pressButton("Continue");
      expect(fakeApi.listRequests("PUT /settings")).toMatchObject([
        { body: { breakfast: "08:00", lunch: "13:00", dinner: "19:00", timeZone: "Europe/London" } },
      ]);
    });

    it("saves a time selected in the native picker", async () => {
      await pressButton("Lunch");
      await selectTime("12:15");
      await pressButton("Continue");
      expect(fakeApi.state.settings.lunch).toBe("12:15");
    });

    it.each([
      ["mumbai", "Kolkata", "Asia/Kolkata"],
      ["utc", "UTC", "UTC"],
    ])("saves a time zone found by searching %j", async (searchText, rowTitle, expectedTimeZone) => {
      await pressButton("Time zone");
      await enterText("Search by city or country", searchText);
      await pressButton(rowTitle);
      await pressButton("Continue");
      expect(fakeApi.state.settings.timeZone).toBe(expectedTimeZone);
    });

    it("keeps the selected times when saving fails", async () => {
      await pressButton("Lunch");
      await selectTime("12:15");
      await setOnline(false);
      await pressButton("Continue");
      expect(screen.getByText(/Check your connection/)).toBeOnTheScreen();
      expect(screen.getByText("12:15")).toBeOnTheScreen();
    });
  });

  describe("permission steps", () => {
    beforeEach(async () => {
      await pressButton("Continue");
      await pressButton("Continue");
    });

    it("requests the camera only after its explanation", async () => {
      expect(mockCamera.permission).toBe("undetermined");
      await pressButton("Continue");
      expect(mockCamera.permission).toBe("granted");
    });

    it("requests notifications only after their explanation", async () => {
      await pressButton("Continue");
      expect(mockNotifications.permission.status).toBe("undetermined");
      await pressButton("Turn on reminders");
      expect(mockNotifications.permission.status).toBe("granted");
    });

    it("ends on Plan even without permissions", async () => {
      mockCamera.permissionAfterRequest = "blocked";
      await pressButton("Continue");
      await pressButton("Not now");
      expect(screen).toHavePathname("/plan");
    });
  });
});

describe("Onboarding of an existing account on a new device", () => {
  beforeEach(() => renderApp({ isSignedIn: false }));

  it("opens Today after the permission steps alone", async () => {
    await signInByEmail();
    await pressButton("Continue");
    await pressButton("Turn on reminders");
    expect(screen).toHavePathname("/");
  });

  it("opens Today directly when no permission can be requested", async () => {
    mockCamera.permission = "blocked";
    mockNotifications.permission = { status: "granted", canAskAgain: true };
    await signInByEmail();
    expect(screen).toHavePathname("/");
  });
});
