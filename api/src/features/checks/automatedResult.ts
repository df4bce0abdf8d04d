import type { CheckReasonCode, CheckResult } from "@triplate/contract";

type AutomatedReasonCode = Exclude<CheckReasonCode, "check_unavailable" | "reviewer_decision">;

const OUTCOMES: Record<AutomatedReasonCode, Pick<CheckResult, "verdict" | "reason">> = {
  matched: { verdict: "match", reason: "This looks like the dish you planned." },
  too_dark: { verdict: "unclear", reason: "It was too dark to see your plate. Turn on a light and try again." },
  too_blurred: { verdict: "unclear", reason: "The clip was too blurred. Hold the phone still and let it focus." },
  no_food: { verdict: "no_match", reason: "We couldn't see a meal. Move closer, so your plate fills the frame." },
  empty_plate: { verdict: "no_match", reason: "The plate looks empty. Film it with the food in view." },
  different_dish: { verdict: "no_match", reason: "If it is the dish you planned, ask for another look." },
  low_confidence: {
    verdict: "unclear",
    reason: "We weren't sure enough. Film the whole plate from above in good light, or ask for another look.",
  },
};

/** Builds the verdict and the user-facing reason. `visibleDishName` applies to "different_dish" only. */
export function createAutomatedResult(
  reasonCode: AutomatedReasonCode,
  confidence: number,
  visibleDishName: string = "another dish",
): CheckResult {
  const { verdict, reason } = OUTCOMES[reasonCode];
  const prefix = reasonCode === "different_dish" ? `This looks more like ${visibleDishName}. ` : "";
  return { verdict, confidence, reasonCode, reason: prefix + reason };
}
