/** @jest-environment ./test/support/timeZoneEnvironment.js */
import { screen } from "@testing-library/react-native";
import { fakeApi, renderApp, setCurrentTime, TOMORROW } from "../support";

describe.each([
  ["Pacific/Kiritimati", "17:00"],
  ["Pacific/Pago_Pago", "16:00"],
  ["Asia/Kathmandu", "08:45"],
])("a UTC account on a device in %s", (timeZone, localDeadline) => {
  beforeEach(() => setTimeZone(timeZone));

  it("labels Today with the account's date and weekday", async () => {
    await renderApp();
    expect(screen.getByText("Wednesday, January 13")).toBeOnTheScreen();
  });

  it("ends the plan six dates after the account's date", async () => {
    await renderApp({ url: "/plan" });
    expect(screen.getAllByRole("heading").at(-1)).toHaveTextContent("Tuesday Jan 19");
  });

  it("formats the deadline in the device's zone", async () => {
    fakeApi.addMeal({ slot: "dinner" });
    await renderApp();
    await setCurrentTime(`${TOMORROW}T01:00:00Z`);
    expect(screen.getByText(`Still open until ${localDeadline}`)).toBeOnTheScreen();
  });
});
