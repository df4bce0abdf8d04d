import { setTimeout } from "node:timers/promises";
import type { MealChecker, MealCheckInput, MealCheckOutput } from "../../api/src/features/checks/mealChecker";

type Verdict = MealCheckOutput["verdict"];

const DEFAULT_OUTPUTS: Record<Verdict, Pick<MealCheckOutput, "confidence" | "reason" | "reasonCode">> = {
  match: { confidence: 0.95, reason: "That looks like your dish.", reasonCode: "matched" },
  no_match: { confidence: 0.1, reason: "We couldn't see any food.", reasonCode: "no_food" },
  unclear: { confidence: 0.3, reason: "The clip is too dark.", reasonCode: "too_dark" },
};

export interface FakeMealChecker extends MealChecker {
  /** The input of every call so far. */
  inputs: MealCheckInput[];
  /** Sets the output of later checks, and clears the error. */
  setVerdict(verdict: Verdict, overrides?: Partial<MealCheckOutput>): void;
  setDelay(delayMs: number): void;
  setError(error: Error): void;
}

/** Returns a match with no delay until it is configured otherwise. */
export function createFakeMealChecker(): FakeMealChecker {
  const inputs: MealCheckInput[] = [];
  let nextOutcome: MealCheckOutput | Error;
  let nextDelayMs = 0;

  const checker: FakeMealChecker = {
    inputs,
    setVerdict(verdict, overrides) {
      nextOutcome = { verdict, embedding: null, ...DEFAULT_OUTPUTS[verdict], ...overrides };
    },
    setDelay(delayMs) {
      nextDelayMs = delayMs;
    },
    setError(error) {
      nextOutcome = error;
    },
    async checkMeal(input) {
      const outcome = nextOutcome;
      inputs.push(input);
      await setTimeout(nextDelayMs);
      if (outcome instanceof Error) throw outcome;
      return outcome;
    },
  };
  checker.setVerdict("match");
  return checker;
}
