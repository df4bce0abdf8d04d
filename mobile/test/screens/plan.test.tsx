import { screen } from "@testing-library/react-native";
import {
  advanceTime,
  createProblemResponse,
  enterText,
  fakeApi,
  openTab,
  pressButton,
  renderApp,
  restartApp,
  setCurrentTime,
  setOnline,
  TODAY,
  TOMORROW,
} from "../support";

async function planDish(slotLabel, dishName) {
  await pressButton(new RegExp(`^${slotLabel}:`));
  await enterText("Search dishes", dishName);
  await pressButton(new RegExp(`^${dishName},`));
}

function getServerDishIds(date) {
  return Object.fromEntries(
    fakeApi.state.meals.filter(meal => meal.date === date).map(meal => [meal.slot, meal.dishId]),
  );
}

describe("Plan", () => {
  it("renders three slots for each of seven dates", async () => {
    await renderApp({ url: "/plan" });
    expect(screen.getAllByLabelText(/choose dish$/)).toHaveLength(21);
  });

  it("includes the previous date while it is open", async () => {
    await renderApp({ url: "/plan" });
    await setCurrentTime(`${TOMORROW}T01:00:00Z`);
    expect(screen.getByLabelText("Yesterday, Dinner: choose dish")).toBeOnTheScreen();
  });

  it("shows three selected dishes on Today as planned cards with kcal", async () => {
    await renderApp();
    await pressButton("Plan today's meals");
    await planDish("Today, Breakfast", "Oatmeal");
    await planDish("Today, Lunch", "Ramen");
    await planDish("Today, Dinner", "Stew");
    await openTab("Today");

    expect(screen.getAllByText("Planned")).toHaveLength(3);
    for (const kcal of ["300 kcal", "550 kcal", "450 kcal"]) expect(screen.getByText(kcal)).toBeOnTheScreen();
  });

  it("copies the previous date into empty slots only", async () => {
    fakeApi.addMeal({ slot: "breakfast", dishId: "oatmeal" });
    fakeApi.addMeal({ slot: "lunch", dishId: "ramen" });
    fakeApi.addMeal({ slot: "lunch", dishId: "stew", date: TOMORROW });
    await renderApp({ url: "/plan" });
    await pressButton("Copy Wednesday to Thursday");
    expect(getServerDishIds(TOMORROW)).toEqual({ breakfast: "oatmeal", lunch: "stew" });
  });

  it("offers no copy of an inactive dish", async () => {
    fakeApi.addMeal({ slot: "breakfast", dishId: "oatmeal" });
    fakeApi.state.dishes.find(dish => dish.id === "oatmeal").active = false;
    await renderApp({ url: "/plan" });
    expect(screen.queryByLabelText("Copy Wednesday to Thursday")).toBeNull();
  });

  it("clears a slot", async () => {
    fakeApi.addMeal({ slot: "lunch" });
    await renderApp({ url: "/plan" });
    await pressButton(/^Today, Lunch:/);
    await pressButton("Clear this meal");
    expect(getServerDishIds(TODAY)).toEqual({});
  });

  it("opens the check result instead of the catalog for a locked slot", async () => {
    fakeApi.addMeal({ slot: "lunch", status: "done" });
    await renderApp({ url: "/plan" });
    await pressButton("Today, Lunch: Caesar salad, Done");
    expect(screen).toHavePathname("/check-result");
  });
});

describe("plan synchronization", () => {
  it("restores an offline edit after a restart", async () => {
    await renderApp({ url: "/plan" });
    await setOnline(false);
    await planDish("Today, Lunch", "Ramen");
    await restartApp({ url: "/plan" });
    expect(screen.getByLabelText("Today, Lunch: Ramen, Planned")).toBeOnTheScreen();
  });

  it("sends only the last offline edit of a slot on reconnect", async () => {
    await renderApp({ url: "/plan" });
    await setOnline(false);
    await planDish("Today, Lunch", "Ramen");
    await planDish("Today, Lunch", "Stew");
    await setOnline(true);
    expect(fakeApi.listRequests("PUT /plan")).toMatchObject([{ body: [{ slot: "lunch", dishId: "stew" }] }]);
  });

  it.each([
    ["a 503", createProblemResponse("service_unavailable")],
    ["a 403 without a problem code", { status: 403, body: "<html>Wi-Fi login</html>" }],
  ])("retries an edit after %s", async (_, response) => {
    const restoreHandler = fakeApi.setHandler("PUT /plan", () => response);
    await renderApp({ url: "/plan" });
    await planDish("Today, Lunch", "Ramen");
    restoreHandler();
    await advanceTime(15_000);
    expect(getServerDishIds(TODAY)).toEqual({ lunch: "ramen" });
  });

  it("sends an edit that replaced one whose request was in flight", async () => {
    const savePlan = fakeApi.getHandler("PUT /plan");
    fakeApi.setHandler(
      "PUT /plan",
      request => new Promise(resolve => setTimeout(() => resolve(savePlan(request)), 5000)),
    );
    await renderApp({ url: "/plan" });
    await planDish("Today, Lunch", "Ramen");
    await planDish("Today, Lunch", "Stew");
    await advanceTime(10_000);
    expect(getServerDishIds(TODAY)).toEqual({ lunch: "stew" });
  });

  describe("when another device completed a slot that was edited offline", () => {
    beforeEach(async () => {
      const lunch = fakeApi.addMeal({ slot: "lunch", dishId: "caesar-salad" });
      await renderApp({ url: "/plan" });
      await setOnline(false);
      await planDish("Today, Lunch", "Ramen");
      await planDish("Today, Dinner", "Stew");
      lunch.status = "done";
      await setOnline(true);
    });

    it("displays the server's meal", () => {
      expect(screen.getByLabelText("Today, Lunch: Caesar salad, Done")).toBeOnTheScreen();
    });

    it("applies the remaining edits", () => {
      expect(getServerDishIds(TODAY)).toEqual({ lunch: "caesar-salad", dinner: "stew" });
    });

    it("reports the rejected edit", () => {
      expect(screen.getByText(/^Lunch, Wed, Jan 13: That meal has already been filmed/)).toBeOnTheScreen();
    });
  });
});
