import type { CheckResult } from "@triplate/contract";
import { subMinutes } from "date-fns/subMinutes";
import { eq, getTableColumns, lte } from "drizzle-orm";
import type { Database } from "../../shared/database";
import { mealClips, pendingChecks, type ClipRow } from "../clips";
import { recordVerdict } from "./recordVerdict";

const CHECK_TIMEOUT_MINUTES = 2;

const CHECK_UNAVAILABLE_RESULT: CheckResult = {
  verdict: "unclear",
  confidence: 0,
  reason: "We couldn't finish checking this clip. That's a problem on our side, not with your plate.",
  reasonCode: "check_unavailable",
};

/** Fails the meal, so that the user can re-film or request a review. */
export async function recordUnavailableCheck(database: Database, clip: ClipRow, currentTime: Date): Promise<void> {
  await database.transaction(transaction =>
    recordVerdict(transaction, { clip, source: "auto", result: CHECK_UNAVAILABLE_RESULT }, currentTime),
  );
}

export async function failTimedOutChecks(database: Database, currentTime: Date): Promise<void> {
  const timedOutClips = await database
    .select(getTableColumns(mealClips))
    .from(pendingChecks)
    .innerJoin(mealClips, eq(mealClips.id, pendingChecks.clipId))
    .where(lte(mealClips.uploadedAt, subMinutes(currentTime, CHECK_TIMEOUT_MINUTES)));
  for (const clip of timedOutClips) await recordUnavailableCheck(database, clip, currentTime);
}
