import { fireEvent, screen } from "@testing-library/react-native";
import { enterText, fakeApi, pressButton, renderApp, restartApp, setOnline, TODAY, YESTERDAY } from "../support";
import { CAPTURE_URL, submitClip } from "../support/capture";

const url = `/catalog?date=${TODAY}&slot=breakfast`;

function listDishNames() {
  return screen.getAllByLabelText(/kcal$/).map(row => row.props.accessibilityLabel.split(",")[0]);
}

function selectFilter(name) {
  fireEvent.press(screen.getByRole("radio", { name }));
}

describe("Catalog", () => {
  it("filters by the slot's meal type initially", async () => {
    await renderApp({ url });
    expect(listDishNames()).toEqual(["Oatmeal", "Pancakes", "Sandwich"]);
  });

  it("filters by the selected meal type", async () => {
    await renderApp({ url });
    selectFilter("Dinner");
    expect(listDishNames()).toEqual(["Ramen", "Spaghetti bolognese", "Stew", "Vegetable soup"]);
  });

  it("omits inactive dishes", async () => {
    fakeApi.state.dishes.find(dish => dish.id === "pancakes").active = false;
    await renderApp({ url });
    expect(listDishNames()).toEqual(["Oatmeal", "Sandwich"]);
  });

  it("lists recently planned dishes first, newest first", async () => {
    fakeApi.addMeal({ slot: "breakfast", date: "2027-01-10", dishId: "sandwich" });
    fakeApi.addMeal({ slot: "breakfast", date: YESTERDAY, dishId: "ramen" });
    await renderApp({ url });
    expect(listDishNames()).toEqual(["Ramen", "Sandwich", "Oatmeal", "Pancakes"]);
  });

  it("searches all meal types unless one is selected", async () => {
    await renderApp({ url });
    await enterText("Search dishes", "spagetti");
    expect(listDishNames()).toEqual(["Spaghetti bolognese"]);
  });

  it("suggests broad dishes when nothing matches", async () => {
    await renderApp({ url });
    await enterText("Search dishes", "goulash");
    expect(listDishNames()).toEqual(["Stew", "Sandwich"]);
  });

  it("offers to remove a filter that excludes every match", async () => {
    await renderApp({ url });
    selectFilter("Lunch");
    await enterText("Search dishes", "pancakes");
    await pressButton("Search all meals");
    expect(listDishNames()).toEqual(["Pancakes"]);
  });

  it("renders cached dishes with a banner on an offline start", async () => {
    await renderApp();
    await setOnline(false);
    await restartApp({ url });
    expect(screen.getByText(/dishes saved on your phone/)).toBeOnTheScreen();
    expect(listDishNames()).toContain("Oatmeal");
  });

  it("rejects a locked slot", async () => {
    fakeApi.addMeal({ slot: "breakfast", status: "done" });
    await renderApp({ url });
    expect(screen.getByText(/already been filmed/)).toBeOnTheScreen();
  });

  it("rejects a slot whose clip is queued", async () => {
    fakeApi.addMeal({ slot: "breakfast" });
    await renderApp({ url: CAPTURE_URL });
    await setOnline(false);
    await submitClip();
    await restartApp({ url });
    expect(screen.getByText(/already been filmed/)).toBeOnTheScreen();
  });

  it("rejects a closed date", async () => {
    await renderApp({ url: `/catalog?date=${YESTERDAY}&slot=lunch` });
    expect(screen.getByText(/can no longer be planned/)).toBeOnTheScreen();
  });

  it("redirects malformed parameters to Plan", async () => {
    await renderApp({ url: "/catalog?date=2027-02-30&slot=brunch" });
    expect(screen).toHavePathname("/plan");
  });

  it.each([
    ["Change dish", { dishId: "pancakes", status: "planned" }],
    ["Cancel", { dishId: "oatmeal", status: "failed" }],
  ])("%j in the failed meal warning leaves the meal as %j", async (buttonName, expectedMeal) => {
    fakeApi.addMeal({ slot: "breakfast", dishId: "oatmeal", status: "failed" });
    await renderApp({ url });
    await pressButton(/^Pancakes,/);
    await pressButton(buttonName);
    expect(fakeApi.state.meals).toMatchObject([expectedMeal]);
  });
});
