import type { CheckResult } from "@triplate/contract";
import type { MealChecker } from "../../api/src/features/checks/mealChecker";
import { createStoredValue } from "./dataDirectory";

type Verdict = CheckResult["verdict"];

const SIMULATED_RESULTS: Record<Verdict, Pick<CheckResult, "confidence" | "reasonCode">> = {
  match: { confidence: 1, reasonCode: "matched" },
  no_match: { confidence: 0, reasonCode: "different_dish" },
  unclear: { confidence: 0, reasonCode: "low_confidence" },
};

export const nextVerdict = createStoredValue<Verdict | null>("next-verdict", null);

/** Returns `nextVerdict` once if it is set, and delegates to `mealChecker` otherwise. */
export function addVerdictSimulation(mealChecker: MealChecker): MealChecker {
  return {
    async checkMeal(input) {
      const verdict = nextVerdict.readValue();
      if (!verdict) return mealChecker.checkMeal(input);

      nextVerdict.writeValue(null);
      const reason = "This result is simulated. It was set in the dev panel.";
      return { verdict, ...SIMULATED_RESULTS[verdict], reason, embedding: null };
    },
  };
}
