import type { Settings } from "@triplate/contract";
import { millisecondsInDay } from "date-fns/constants";
import { eq } from "drizzle-orm";
import type { Database } from "../../shared/database";
import { ProblemError } from "../../shared/problem";
import { users, type PreviousTimeZone, type UserRow } from "./models";

// Bounds the growth of the history, which every request loads.
const MAX_DAILY_TIME_ZONE_CHANGES = 20;

/** Corrects the case of `timeZone`. An alias is kept, so that the result equals the name that the phone reports. */
function normalizeTimeZone(timeZone: string): string {
  try {
    const canonicalName = new Intl.DateTimeFormat("en", { timeZone }).resolvedOptions().timeZone;
    return canonicalName.toLowerCase() === timeZone.toLowerCase() ? canonicalName : timeZone;
  } catch {
    throw new ProblemError("invalid_request", `timeZone must be an IANA time zone name, got "${timeZone}"`);
  }
}

function getUpdatedHistory(user: UserRow, timeZone: string, currentTime: Date): PreviousTimeZone[] {
  // Until onboarding the zone is a column default, so it must not determine any deadline afterwards.
  if (!user.onboarded || user.timeZone === timeZone) return user.timeZoneHistory;

  const replacedAtMs = currentTime.getTime();
  const recentChanges = user.timeZoneHistory.filter(entry => replacedAtMs - entry.replacedAtMs < millisecondsInDay);
  if (recentChanges.length >= MAX_DAILY_TIME_ZONE_CHANGES) {
    throw new ProblemError(
      "rate_limited",
      `timeZone can change at most ${MAX_DAILY_TIME_ZONE_CHANGES} times in 24 hours`,
    );
  }
  return [...user.timeZoneHistory, { timeZone: user.timeZone, replacedAtMs }];
}

export async function saveSettings(
  database: Database,
  userId: string,
  settings: Settings,
  currentTime: Date,
): Promise<Settings> {
  const { breakfast, lunch, dinner, remindersOn } = settings;
  const timeZone = normalizeTimeZone(settings.timeZone);

  await database.transaction(async transaction => {
    const [user] = await transaction.select().from(users).where(eq(users.id, userId)).for("no key update");
    if (!user) throw new ProblemError("not_found", `user ${userId} does not exist`);
    await transaction
      .update(users)
      .set({
        timeZone,
        timeZoneHistory: getUpdatedHistory(user, timeZone, currentTime),
        mealTimes: { breakfast, lunch, dinner },
        remindersOn,
        onboarded: true,
      })
      .where(eq(users.id, userId));
  });
  return { ...settings, timeZone };
}
