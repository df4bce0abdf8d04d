import { screen } from "@testing-library/react-native";
import { installPremiumHandlers, setPremiumUntil } from "../fake-api/premium";
import {
  advanceTime,
  createProblemResponse,
  fakeApi,
  pressButton,
  renderApp,
  restartApp,
  setOnline,
  TODAY,
  YESTERDAY,
} from "../support";
import { createTestBilling, runCheckout } from "../support/billing";

const DATE_OUTSIDE_FREE_HISTORY = "2027-01-06";
const PREMIUM_UNTIL = "2027-02-01T00:00:00.000Z";

beforeEach(installPremiumHandlers);

it("renders the empty state without done meals", async () => {
  await renderApp({ url: "/nutrition" });

  expect(screen.getByText("Log a meal to see nutrition")).toBeOnTheScreen();
});

describe("with done meals", () => {
  beforeEach(() => {
    fakeApi.addMeal({ slot: "breakfast", status: "done" });
    fakeApi.addMeal({ slot: "lunch", status: "done" });
    fakeApi.addMeal({ slot: "dinner", status: "done", date: YESTERDAY });
    fakeApi.addMeal({ slot: "lunch", status: "done", date: DATE_OUTSIDE_FREE_HISTORY });
  });

  it("renders the totals of each day", async () => {
    await renderApp({ url: "/nutrition" });

    expect(screen.getByText("720 kcal")).toBeOnTheScreen();
    expect(screen.getByText("Protein 40 g · Carbs 100 g · Fat 20 g")).toBeOnTheScreen();
  });

  it("labels a chart bar with its date and kcal", async () => {
    await renderApp({ url: "/nutrition" });

    expect(screen.getByLabelText("Tuesday, January 12: 680 kcal")).toBeOnTheScreen();
  });

  it("limits the weekly total to 7 days of a 90-day history", async () => {
    setPremiumUntil(PREMIUM_UNTIL);

    await renderApp({ url: "/nutrition" });

    expect(screen.getByText("1,400 kcal")).toBeOnTheScreen();
    expect(screen.getByText("150 g")).toBeOnTheScreen();
  });

  it.each([
    ["free", null, "2027-01-07"],
    ["premium", PREMIUM_UNTIL, "2026-10-16"],
  ])("requests the history range of the %s tier", async (_tier, premiumUntil, expectedFrom) => {
    setPremiumUntil(premiumUntil);

    await renderApp({ url: "/nutrition" });

    expect(fakeApi.listRequests("GET /nutrition").at(-1).query).toEqual({ from: expectedFrom, to: TODAY });
  });

  it("extends the history on return from a purchase", async () => {
    const { testStore, billing } = createTestBilling();
    await renderApp({ url: "/nutrition", services: { billing } });
    await pressButton(/See 90 days with Premium/);
    await runCheckout(testStore, "completed");

    await pressButton("See my history");

    expect(screen.getByText("Wed, Jan 6")).toBeOnTheScreen();
  });

  it("falls back to the free range on history_limit_exceeded", async () => {
    setPremiumUntil(PREMIUM_UNTIL);
    await renderApp({ url: "/streak" });
    setPremiumUntil(null);

    await pressButton(/^Nutrition/);

    expect(screen.getByText("See 90 days with Premium")).toBeOnTheScreen();
  });

  it("renders cached totals on an offline launch", async () => {
    await renderApp({ url: "/nutrition" });
    await setOnline(false);

    await restartApp({ url: "/nutrition" });

    expect(screen.getByText("1,400 kcal")).toBeOnTheScreen();
  });

  it("retries from the error state", async () => {
    const restoreHandler = fakeApi.setHandler("GET /nutrition", () => createProblemResponse("internal_error"));
    await renderApp({ url: "/nutrition" });
    await advanceTime(3000);
    restoreHandler();

    await pressButton("Try again");

    expect(screen.getByText("1,400 kcal")).toBeOnTheScreen();
  });
});
