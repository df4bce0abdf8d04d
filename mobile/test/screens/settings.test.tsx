import { act, fireEvent, screen } from "@testing-library/react-native";
import { File, Paths } from "expo-file-system";
import { router } from "expo-router";
import { shareAsync } from "expo-sharing";
import { Linking, Platform } from "react-native";
import { nativeTokenStorage } from "@/shared/token-storage/native";
import { listFileUris } from "../mocks/expoFileSystem";
import { GRANTED_PERMISSION, mockNotifications } from "../mocks/expoNotifications";
import { mockMmkvItems } from "../mocks/mmkv";
import {
  advanceTime,
  API_BASE_URL,
  createProblemResponse,
  enterText,
  fakeApi,
  pressButton,
  renderApp,
  setOnline,
  throwNetworkError,
  TODAY,
} from "../support";
import { CAPTURE_URL, submitClip } from "../support/capture";
import { flushUpdates } from "../support/interactions";
import { selectTime } from "../support/timePicker";

const DATA_EXPORT = { coachMessages: [{ text: "Ramen 🍜\nagain" }] };

function renderSettings() {
  return renderApp({ url: "/settings" });
}

async function setSwitch(label, isOn) {
  fireEvent(screen.getByLabelText(label), "valueChange", isOn);
  await flushUpdates();
}

function delayResponses(route, delayMs) {
  const handleRequest = fakeApi.getHandler(route);
  fakeApi.setHandler(route, async request => {
    await new Promise(resolve => setTimeout(resolve, delayMs));
    return handleRequest(request);
  });
}

function grantPremium() {
  Object.assign(fakeApi.state.user, { premium: true, premiumUntil: "2027-02-01T00:00:00.000Z" });
}

async function signOut() {
  await pressButton(/Sign out/);
  fireEvent.press(screen.getAllByRole("button", { name: "Sign out" }).at(-1));
  await flushUpdates();
}

async function deleteAccount() {
  await pressButton(/Delete account/);
  await enterText("Type DELETE to confirm", "DELETE");
  await pressButton("Delete for good");
}

beforeEach(() => {
  mockNotifications.permission = GRANTED_PERMISSION;
  fakeApi.setHandler("GET /export", () => ({ status: 200, body: DATA_EXPORT }));
  fakeApi.setHandler("DELETE /me", () => {
    fakeApi.state.tokens = null;
    return { status: 204 };
  });
});

describe("navigation", () => {
  it("opens the paywall from the subscription row", async () => {
    const app = await renderSettings();

    await pressButton("Subscription");

    expect(app.getPathnameWithParams()).toBe("/paywall?source=settings");
  });

  it.each([
    [/Privacy/, "privacy"],
    [/Terms/, "terms"],
  ])("opens the API's page for %s", async (name, path) => {
    await renderSettings();

    fireEvent.press(screen.getByRole("link", { name }));

    expect(Linking.openURL).toHaveBeenCalledWith(`${API_BASE_URL}/${path}`);
  });

  it("redirects a signed-out user to Welcome", async () => {
    const app = await renderApp({ url: "/settings", isSignedIn: false });

    expect(app.getPathname()).toBe("/welcome");
  });
});

describe("content", () => {
  it("shows the tier of a premium user", async () => {
    grantPremium();

    await renderSettings();

    expect(screen.getByRole("button", { name: "Premium" })).toBeOnTheScreen();
  });

  it("shows the disclaimers", async () => {
    await renderSettings();

    expect(screen.getByText("Not medical advice")).toBeOnTheScreen();
  });

  it("offers sign-out when GET /settings fails", async () => {
    fakeApi.setHandler("GET /settings", () => createProblemResponse("not_found"));

    await renderSettings();

    expect(screen.getByRole("button", { name: /Sign out/ })).toBeOnTheScreen();
  });
});

describe("saving", () => {
  it("saves a selected meal time", async () => {
    await renderSettings();

    await pressButton(/Dinner/);
    await selectTime("20:30");

    expect(fakeApi.state.settings).toMatchObject({ breakfast: "08:00", lunch: "13:00", dinner: "20:30" });
  });

  it("keeps a change that is still being saved when another is made", async () => {
    delayResponses("PUT /settings", 1000);
    await renderSettings();

    await setSwitch("Breakfast reminder", false);
    await setSwitch("Lunch reminder", false);
    await advanceTime(3000);

    expect(fakeApi.state.settings.remindersOn).toEqual({ breakfast: false, lunch: false, dinner: true });
  });

  it("reverts and reports a change whose request fails", async () => {
    await renderSettings();
    await setOnline(false);

    await setSwitch("Lunch reminder", false);

    expect(screen.getByLabelText("Lunch reminder")).toHaveProp(Platform.select({ ios: "value", android: "on" }), true);
    expect(screen.getByText(/Your change wasn't saved/)).toBeOnTheScreen();
  });
});

describe("export", () => {
  it("shares the response as a dated JSON file", async () => {
    await renderSettings();

    await pressButton(/Export data/);

    const sharedFile = new File(shareAsync.mock.lastCall[0]);
    expect(sharedFile.name).toBe(`triplate-export-${TODAY}.json`);
    expect(JSON.parse(await sharedFile.text())).toEqual(DATA_EXPORT);
  });

  it("replaces the file of the previous export", async () => {
    await renderSettings();

    await pressButton(/Export data/);
    await pressButton(/Export data/);

    expect(listFileUris(Paths.cache)).toEqual([shareAsync.mock.calls[1][0]]);
  });

  it("ignores a press while a request is pending", async () => {
    delayResponses("GET /export", 1000);
    await renderSettings();

    await pressButton(/Export data/);
    await pressButton(/Preparing your file/);

    expect(fakeApi.listRequests("GET /export")).toHaveLength(1);
  });

  it("reports a failed request without opening the share sheet", async () => {
    fakeApi.setHandler("GET /export", throwNetworkError);
    await renderSettings();

    await pressButton(/Export data/);

    expect(screen.getByText(/couldn't reach Triplate/)).toBeOnTheScreen();
    expect(shareAsync).not.toHaveBeenCalled();
  });
});

describe("sign-out with a queued clip", () => {
  beforeEach(async () => {
    fakeApi.addMeal({ slot: "breakfast" });
    await renderApp({ url: CAPTURE_URL });
    await setOnline(false);
    await submitClip();
    act(() => router.push("/settings"));
    await pressButton(/Sign out/);
  });

  it("warns that the clip will be deleted", () => {
    expect(screen.getByText(/A clip is still waiting to upload/)).toBeOnTheScreen();
  });

  it("keeps the clip when cancelled", async () => {
    await pressButton("Cancel");

    expect(listFileUris(Paths.document)).toHaveLength(1);
  });

  it("deletes the clip when confirmed", async () => {
    await pressButton("Sign out anyway");

    expect(listFileUris(Paths.document)).toEqual([]);
  });
});

describe("deletion", () => {
  it.each([
    ["", 0],
    ["DELET", 0],
    ["DELETE", 1],
    [" delete ", 1],
  ])("with the confirmation text %j sends %i requests", async (text, expectedCount) => {
    await renderSettings();
    await pressButton(/Delete account/);

    await enterText("Type DELETE to confirm", text);
    await pressButton("Delete for good");

    expect(fakeApi.listRequests("DELETE /me")).toHaveLength(expectedCount);
  });

  it("shows the billing warning to a premium user", async () => {
    grantPremium();
    await renderSettings();

    await pressButton(/Delete account/);

    expect(screen.getByText(/keeps billing you/)).toBeOnTheScreen();
  });

  it("shows no billing warning to a free user", async () => {
    await renderSettings();

    await pressButton(/Delete account/);

    expect(screen.queryByText(/keeps billing you/)).not.toBeOnTheScreen();
  });

  it("keeps the session and shows the error when the request fails", async () => {
    fakeApi.setHandler("DELETE /me", throwNetworkError);
    const app = await renderSettings();

    await deleteAccount();

    expect(screen.getByText(/couldn't reach Triplate/)).toBeOnTheScreen();
    expect(app.getPathname()).toBe("/settings");
  });
});

describe.each([
  ["sign-out", signOut],
  ["deletion", deleteAccount],
])("device state after %s", (_name, endSession) => {
  let app;

  beforeEach(async () => {
    app = await renderSettings();
    await pressButton(/Export data/);
    await endSession();
    await advanceTime(1000);
  });

  it("shows Welcome", () => {
    expect(app.getPathname()).toBe("/welcome");
  });

  it("has no tokens", async () => {
    expect(await nativeTokenStorage.readTokens()).toBeNull();
  });

  it("has no cached record of the user", () => {
    expect([...mockMmkvItems.values()].join()).not.toContain(fakeApi.state.user.id);
  });

  it("has no export file", () => {
    expect(listFileUris(Paths.cache)).toEqual([]);
  });

  it("has no pending notification", () => {
    expect(mockNotifications.pendingRequests.size).toBe(0);
  });
});
