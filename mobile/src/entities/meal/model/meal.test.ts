import { canApplyEvent, MEAL_SLOTS, MEAL_STATUSES } from "@triplate/contract";
import * as fc from "fast-check";
import { applyPlanEdit, findMeal, isSameSlot } from "./meal";

const keyFields = { date: fc.constantFrom("2027-01-13", "2027-01-14"), slot: fc.constantFrom(...MEAL_SLOTS) };
const dishId = fc.constantFrom("ramen", "stew");
const edits = fc.array(fc.record({ ...keyFields, id: fc.uuid(), dishId: fc.option(dishId) }));
const meals = fc.uniqueArray(
  fc.record({ ...keyFields, id: fc.uuid(), dishId, status: fc.constantFrom(...MEAL_STATUSES) }),
  { comparator: isSameSlot },
);

function isLocked(meal) {
  return meal !== undefined && !canApplyEvent(meal.status, "dish_changed");
}

function assertForAllEdits(assertResult) {
  const property = fc.property(meals, edits, (initialMeals, appliedEdits) =>
    assertResult({ initialMeals, appliedEdits, result: appliedEdits.reduce(applyPlanEdit, initialMeals) }),
  );
  fc.assert(property, { seed: 1 });
}

describe("applyPlanEdit", () => {
  it("never changes a locked meal", () => {
    assertForAllEdits(({ initialMeals, result }) => {
      expect(result.filter(isLocked)).toEqual(initialMeals.filter(isLocked));
    });
  });

  it("leaves an unlocked slot with only the dish of its last edit", () => {
    assertForAllEdits(({ initialMeals, appliedEdits, result }) => {
      const edit = appliedEdits.at(-1);
      fc.pre(edit !== undefined && !isLocked(findMeal(initialMeals, edit)));
      const dishIds = result.filter(meal => isSameSlot(meal, edit)).map(meal => meal.dishId);
      expect(dishIds).toEqual(edit.dishId === null ? [] : [edit.dishId]);
    });
  });
});
