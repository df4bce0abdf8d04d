import { fireEvent, screen } from "@testing-library/react-native";
import { randomUUID } from "node:crypto";
import { AccessibilityInfo, Linking } from "react-native";
import { installPremiumHandlers, setPremiumUntil } from "../fake-api/premium";
import {
  advanceTime,
  API_BASE_URL,
  createProblemResponse,
  fakeApi,
  pressButton,
  renderApp,
  setForeground,
  setOnline,
  throwNetworkError,
} from "../support";
import { createTestBilling, runCheckout } from "../support/billing";

const QUERY_RETRY_DURATION_MS = 3000;
const PENDING_POLL_INTERVAL_MS = 5000;

let testStore, billing;

beforeEach(() => {
  ({ testStore, billing } = createTestBilling());
  installPremiumHandlers();
});

function renderPaywall(source = "settings") {
  return renderApp({ url: `/paywall?source=${source}`, services: { billing } });
}

function queryBuyButton() {
  return screen.queryByRole("button", { name: "Buy Premium" });
}

function createUnsettledPromise() {
  return new Promise(() => {});
}

describe("offer", () => {
  it("compares both benefits with the free tier", async () => {
    await renderPaywall();

    expect(screen.getByLabelText("Coach messages. Free: 10 a day. Premium: Unlimited.")).toBeOnTheScreen();
    expect(screen.getByLabelText("Nutrition history. Free: 7 days. Premium: 90 days.")).toBeOnTheScreen();
  });

  it("renders the renewal terms from the store's product", async () => {
    const product = { title: "Triplate Plus", localizedPrice: "39,99 €", period: "year" };
    jest.spyOn(billing, "getStatus").mockResolvedValue({ product, subscription: null, hasPendingPurchase: false });

    await renderPaywall();

    expect(screen.getByText(/^Triplate Plus renews at 39,99 € a year until you cancel/)).toBeOnTheScreen();
  });

  it.each([
    ["coach", /today's 10 free messages/],
    ["nutrition", /last 7 days of nutrition/],
    ["unknown", /streaks stay free/],
  ])("renders the introduction for source=%s", async (source, expectedText) => {
    await renderPaywall(source);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it.each([
    ["Terms of use", "/terms"],
    ["Privacy policy", "/privacy"],
  ])("links %s to %s on the API", async (label, path) => {
    await renderPaywall();

    fireEvent.press(screen.getByRole("link", { name: label }));

    expect(Linking.openURL).toHaveBeenCalledWith(API_BASE_URL + path);
  });
});

describe("states without Buy", () => {
  afterEach(() => expect(queryBuyButton()).toBeNull());

  it("renders the loading state while getStatus is unsettled", async () => {
    jest.spyOn(billing, "getStatus").mockImplementation(createUnsettledPromise);

    await renderPaywall();

    expect(screen.getByText("Loading the price…")).toBeOnTheScreen();
  });

  it("renders the unavailable state when no Billing is injected", async () => {
    await renderApp({ url: "/paywall" });

    expect(screen.getByText("Purchases aren't available")).toBeOnTheScreen();
  });

  it("renders the offline state", async () => {
    await renderPaywall();

    await setOnline(false);

    expect(screen.getByText("You're offline")).toBeOnTheScreen();
  });

  it("renders premiumUntil for an account that paid on another device", async () => {
    setPremiumUntil("2027-03-01T12:00:00.000Z");

    await renderPaywall();

    expect(screen.getByText("Paid until March 1, 2027.")).toBeOnTheScreen();
  });

  it("renders the pending state", async () => {
    await renderPaywall();

    await runCheckout(testStore, "pending");

    expect(screen.getByText(/You stay on Free until the store approves/)).toBeOnTheScreen();
  });

  it("renders the confirming state while POST /purchases is unsettled", async () => {
    fakeApi.setHandler("POST /purchases", createUnsettledPromise);
    await renderPaywall();

    await runCheckout(testStore, "completed");

    expect(screen.getByText("Confirming your purchase…")).toBeOnTheScreen();
  });

  it("renders the rejected state for invalid_receipt", async () => {
    fakeApi.setHandler("POST /purchases", () => createProblemResponse("invalid_receipt"));
    await renderPaywall();

    await runCheckout(testStore, "completed");

    expect(screen.getByText("We couldn't verify this purchase")).toBeOnTheScreen();
  });
});

describe("purchase", () => {
  it("disables both actions while the checkout is open", async () => {
    await renderPaywall();

    await pressButton("Buy Premium");

    expect(queryBuyButton()).toBeDisabled();
    expect(screen.getByRole("button", { name: "Restore purchase" })).toBeDisabled();
  });

  it("renders success with the renewal date after a completed checkout", async () => {
    await renderPaywall();

    await runCheckout(testStore, "completed");

    expect(screen.getByText("Welcome to Premium")).toBeOnTheScreen();
    expect(screen.getByText("Renews on February 12, 2027.")).toBeOnTheScreen();
  });

  it("returns to the offer without a notice after a cancelled checkout", async () => {
    await renderPaywall();

    await runCheckout(testStore, "cancelled");

    expect(queryBuyButton()).toBeEnabled();
    expect(AccessibilityInfo.announceForAccessibility).not.toHaveBeenCalled();
  });

  it("announces a declined payment", async () => {
    await renderPaywall();

    await runCheckout(testStore, "failed");

    expect(screen.getByText(/you weren't charged/)).toBeOnTheScreen();
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(expect.stringMatching(/weren't charged/));
  });

  it("renders a store error when Billing.purchase rejects", async () => {
    jest.spyOn(billing, "purchase").mockRejectedValue(new Error("store is unreachable"));
    await renderPaywall();

    await pressButton("Buy Premium");

    expect(screen.getByText(/couldn't reach the store/)).toBeOnTheScreen();
  });

  it("grants premium when Billing.purchase rejects after the charge", async () => {
    jest.spyOn(billing, "purchase").mockImplementation(async userId => {
      testStore.startSubscription(userId);
      throw new Error("store connection closed");
    });
    await renderPaywall();

    await pressButton("Buy Premium");

    expect(await screen.findByText("Welcome to Premium")).toBeOnTheScreen();
  });

  it("grants premium when polling finds a pending purchase approved", async () => {
    await renderPaywall();
    await runCheckout(testStore, "pending");

    testStore.approvePendingPurchase();
    await advanceTime(PENDING_POLL_INTERVAL_MS);

    expect(screen.getByText("Welcome to Premium")).toBeOnTheScreen();
  });

  it("reports a refund, not a decline, after an approved pending purchase", async () => {
    await renderPaywall();
    await runCheckout(testStore, "pending");
    testStore.approvePendingPurchase();
    await advanceTime(PENDING_POLL_INTERVAL_MS);

    await setForeground(false);
    testStore.refundSubscription();
    await setForeground(true);

    expect(await screen.findByText(/Your subscription was refunded/)).toBeOnTheScreen();
  });

  it("enables Buy when polling finds a pending purchase declined", async () => {
    await renderPaywall();
    await runCheckout(testStore, "pending");

    testStore.declinePendingPurchase();
    await advanceTime(PENDING_POLL_INTERVAL_MS);

    expect(screen.getByText(/you weren't charged/)).toBeOnTheScreen();
    expect(queryBuyButton()).toBeEnabled();
  });
});

describe("manual retry", () => {
  it("loads the product after getStatus failed", async () => {
    const getStatus = jest.spyOn(billing, "getStatus").mockRejectedValue(new Error("store is unreachable"));
    await renderPaywall();
    getStatus.mockRestore();

    await pressButton("Try again");

    expect(screen.getByText("$4.99 a month")).toBeOnTheScreen();
  });

  it("resends the receipt after POST /purchases failed", async () => {
    const restoreHandler = fakeApi.setHandler("POST /purchases", throwNetworkError);
    await renderPaywall();
    await runCheckout(testStore, "completed");
    await advanceTime(QUERY_RETRY_DURATION_MS);
    expect(screen.getByText("Your purchase is safe")).toBeOnTheScreen();
    restoreHandler();

    await pressButton("Try again");

    expect(screen.getByText("Welcome to Premium")).toBeOnTheScreen();
  });
});

describe("restore", () => {
  it("reports a store account without a subscription", async () => {
    await renderPaywall();

    await pressButton("Restore purchase");

    expect(screen.getByText(/^Nothing to restore/)).toBeOnTheScreen();
  });

  it.each(["Restore purchase", "Buy Premium"])("recovers a subscription through %s after a reinstall", async label => {
    testStore.startSubscription(fakeApi.state.user.id);
    testStore.simulateReinstall();
    await renderPaywall();

    await pressButton(label);

    expect(screen.getByText("Welcome to Premium")).toBeOnTheScreen();
  });

  it("reports a subscription that is linked to another account", async () => {
    testStore.startSubscription(randomUUID());
    await renderPaywall();

    await pressButton("Restore purchase");

    expect(screen.getByText(/belongs to another Triplate account/)).toBeOnTheScreen();
  });

  it("resends an unchanged receipt that was previously linked to another account", async () => {
    testStore.startSubscription(fakeApi.state.user.id);
    const restoreHandler = fakeApi.setHandler("POST /purchases", () =>
      createProblemResponse("purchase_linked_to_other_account"),
    );
    await renderPaywall();
    restoreHandler();

    await pressButton("Restore purchase");

    expect(screen.getByText("Welcome to Premium")).toBeOnTheScreen();
  });
});
