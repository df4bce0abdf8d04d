import { screen } from "@testing-library/react-native";
import { randomUUID } from "node:crypto";
import { createUser } from "../fake-api/fixtures";
import { mockSecureStore } from "../mocks/expoSecureStore";
import { mockMmkvItems } from "../mocks/mmkv";
import {
  advanceTime,
  createProblemResponse,
  fakeApi,
  pressButton,
  renderApp,
  restartApp,
  setForeground,
  setOnline,
  TODAY,
} from "../support";
import { signInByEmail } from "../support/signIn";

const STALE_CACHE_AGE_MS = 60_000;

async function refetchQueries() {
  await setForeground(false);
  await advanceTime(STALE_CACHE_AGE_MS);
  await setForeground(true);
  await advanceTime(STALE_CACHE_AGE_MS);
}

describe("session", () => {
  it("returns to Welcome when the refresh token is rejected", async () => {
    await renderApp();
    fakeApi.state.tokens = null;
    await refetchQueries();
    expect(screen.getByText(/You were signed out/)).toBeOnTheScreen();
  });

  it("returns to Welcome when the secure store has no tokens", async () => {
    await renderApp();
    mockSecureStore.items.clear();
    await restartApp();
    await refetchQueries();
    expect(screen).toHavePathname("/welcome");
  });

  it("resumes requests after the secure store was temporarily unreadable", async () => {
    await renderApp();
    mockSecureStore.isLocked = true;
    await restartApp();
    await refetchQueries();
    mockSecureStore.isLocked = false;
    fakeApi.addMeal({ slot: "breakfast", dishId: "oatmeal" });
    await refetchQueries();
    expect(screen.getByText("Oatmeal")).toBeOnTheScreen();
  });

  describe("after expiring with a pending plan edit", () => {
    beforeEach(async () => {
      fakeApi.addMeal({ slot: "breakfast", dishId: "oatmeal" });
      await renderApp({ url: `/catalog?date=${TODAY}&slot=lunch` });
      await setOnline(false);
      await pressButton(/^Ramen,/);
      fakeApi.state.tokens = null;
      await setOnline(true);
    });

    async function signInAsAnotherUser() {
      Object.assign(fakeApi.state, { user: createUser({ id: randomUUID(), email: "bob@example.com" }), meals: [] });
      await signInByEmail();
      await pressButton("Not now");
    }

    it("sends the edit when the same user signs in", async () => {
      await signInByEmail();
      expect(fakeApi.state.meals).toContainEqual(expect.objectContaining({ dishId: "ramen" }));
    });

    it("discards the edit when another user signs in", async () => {
      await signInAsAnotherUser();
      expect(fakeApi.state.meals).toEqual([]);
    });

    it("discards the cached plan when another user signs in", async () => {
      await signInAsAnotherUser();
      expect(screen.getByText("Nothing planned yet")).toBeOnTheScreen();
    });
  });
});

describe("query cache after a failed refetch", () => {
  beforeEach(async () => {
    fakeApi.addMeal({ slot: "breakfast", dishId: "oatmeal" });
    await renderApp();
    fakeApi.setHandler("GET /plan", () => createProblemResponse("internal_error"));
    await refetchQueries();
  });

  it("is restored on an offline start", async () => {
    await setOnline(false);
    await restartApp();
    expect(screen.getByText("Oatmeal")).toBeOnTheScreen();
  });

  it("contains no session token", () => {
    expect(mockMmkvItems.get("query-cache")).not.toContain(fakeApi.state.tokens.sessionToken);
  });
});
