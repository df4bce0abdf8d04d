import { z } from "zod";

export const MIN_PASSING_CONFIDENCE = 0.7;

export const VERDICTS = ["match", "no_match", "unclear"] as const;

export const CHECK_REASON_CODES = [
  "matched",
  "too_dark",
  "too_blurred",
  "no_food",
  "empty_plate",
  "different_dish",
  "low_confidence",
  "check_unavailable",
  "reviewer_decision",
] as const;
export type CheckReasonCode = (typeof CHECK_REASON_CODES)[number];

export const checkResultSchema = z.object({
  verdict: z.enum(VERDICTS),
  confidence: z.number().min(0).max(1),
  /** A sentence that the app shows to the user. */
  reason: z.string(),
  reasonCode: z.enum(CHECK_REASON_CODES),
});
export type CheckResult = z.infer<typeof checkResultSchema>;

export function isPassingResult({ verdict, confidence }: Pick<CheckResult, "verdict" | "confidence">): boolean {
  return verdict === "match" && confidence >= MIN_PASSING_CONFIDENCE;
}
