import { eq } from "drizzle-orm";
import { afterAll, describe, expect, it } from "vitest";
import { applyMealEvents, createTestApi, createTestUser, planMeal } from "../../../../test/support";
import { plannedMeals } from "./models";

const api = await createTestApi();
afterAll(api.closeApi);
const meal = await planMeal(await createTestUser(api));

describe("applyMealEvent", () => {
  it("throws invalid_meal_status for an event that the status does not allow", async () => {
    await expect(applyMealEvents(api, meal.id, ["check_passed"])).rejects.toMatchObject({
      code: "invalid_meal_status",
    });
  });
});

describe("planned_meals constraints", () => {
  it("reject a done meal without a nutrient snapshot", async () => {
    const update = api.database.update(plannedMeals).set({ status: "done" }).where(eq(plannedMeals.id, meal.id));

    await expect(update).rejects.toMatchObject({ cause: { constraint: "planned_meals_done_has_nutrients" } });
  });

  it("reject a second meal in a slot", async () => {
    const insertion = api.database.insert(plannedMeals).values({ ...meal, id: undefined, updatedAt: new Date() });

    await expect(insertion).rejects.toMatchObject({ cause: { constraint: "planned_meals_slot_unique" } });
  });
});
