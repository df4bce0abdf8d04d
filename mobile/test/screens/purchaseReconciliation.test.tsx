import { screen } from "@testing-library/react-native";
import { installPremiumHandlers } from "../fake-api/premium";
import {
  advanceTime,
  fakeApi,
  renderApp,
  restartApp,
  setCurrentTime,
  setForeground,
  setOnline,
  throwNetworkError,
} from "../support";
import { createTestBilling, runCheckout } from "../support/billing";

const BEFORE_PERIOD_END = "2027-02-12T09:59:55Z";
const AFTER_PERIOD_END = "2027-02-12T10:00:05Z";

let testStore, billing;

beforeEach(() => {
  ({ testStore, billing } = createTestBilling());
  installPremiumHandlers();
});

async function returnToForeground() {
  await setForeground(false);
  await setForeground(true);
}

async function reconnectNetwork() {
  await setOnline(false);
  await setOnline(true);
}

describe("with a receipt that the server has not recorded", () => {
  it.each([
    ["launch", restartApp],
    ["foreground", returnToForeground],
    ["reconnect", reconnectNetwork],
  ])("submits it on %s", async (_trigger, runTrigger) => {
    await renderApp({ services: { billing } });
    testStore.startSubscription(fakeApi.state.user.id);

    await runTrigger();

    expect(fakeApi.state.user.premium).toBe(true);
  });

  it.each([
    ["a restart", restartApp],
    ["the retry interval", () => advanceTime(30_000)],
  ])("recovers from a server outage after %s", async (_trigger, runTrigger) => {
    const restoreHandler = fakeApi.setHandler("POST /purchases", throwNetworkError);
    await renderApp({ url: "/paywall", services: { billing } });
    await runCheckout(testStore, "completed");
    await advanceTime(10_000);
    restoreHandler();

    await runTrigger();

    expect(fakeApi.state.user.premium).toBe(true);
  });
});

describe("with a recorded subscription", () => {
  beforeEach(async () => {
    testStore.startSubscription(fakeApi.state.user.id);
    await renderApp({ url: "/paywall", services: { billing } });
  });

  it("reads premium from the cache on an offline launch", async () => {
    await setOnline(false);

    await restartApp({ url: "/paywall" });

    expect(screen.getByText("You have Premium")).toBeOnTheScreen();
  });

  it("ends premium at premiumUntil while offline", async () => {
    await setOnline(false);

    await setCurrentTime(AFTER_PERIOD_END);

    expect(screen.queryByText("You have Premium")).toBeNull();
  });

  it("keeps a non-renewing subscription until premiumUntil", async () => {
    await setCurrentTime("2027-01-20T10:00:00Z");
    testStore.stopRenewal();
    await returnToForeground();

    await setCurrentTime(BEFORE_PERIOD_END);

    expect(screen.getByText("Renewal is off. Premium stays on until February 12, 2027.")).toBeOnTheScreen();
  });

  it("returns to the offer when a non-renewing subscription expires", async () => {
    testStore.stopRenewal();
    await returnToForeground();

    await setCurrentTime(AFTER_PERIOD_END);

    expect(screen.getByText(/Your subscription has ended/)).toBeOnTheScreen();
  });

  it("fetches the renewal when premiumUntil passes in the foreground", async () => {
    testStore.renewSubscription();

    await setCurrentTime(AFTER_PERIOD_END);

    expect(screen.getByText("Renews on March 14, 2027.")).toBeOnTheScreen();
  });

  it("returns to the offer after a refund", async () => {
    testStore.refundSubscription();

    await returnToForeground();

    expect(screen.getByText(/Your subscription was refunded/)).toBeOnTheScreen();
  });

  it("discards the late response to a superseded receipt", async () => {
    const premiumResponse = { status: 200, body: { ...fakeApi.state.user } };
    let resolveResponse;
    const restoreHandler = fakeApi.setHandler(
      "POST /purchases",
      () => new Promise(resolve => (resolveResponse = resolve)),
    );
    await returnToForeground();
    restoreHandler();
    testStore.refundSubscription();
    await returnToForeground();

    resolveResponse(premiumResponse);
    await advanceTime(0);

    expect(screen.getByText(/Your subscription was refunded/)).toBeOnTheScreen();
  });
});
