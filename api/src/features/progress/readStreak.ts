import type { StreakStats } from "@triplate/contract";
import { eq, sql } from "drizzle-orm";
import type { Database } from "../../shared/database";
import { getLastClosedDate, getLongestRangeLength, streakSummaries } from "../meals";
import type { UserRow } from "../users";

type StreakReader = (user: UserRow, currentTime: Date) => Promise<StreakStats>;

export function createStreakReader(database: Database): StreakReader {
  const query = database
    .select()
    .from(streakSummaries)
    .where(eq(streakSummaries.userId, sql.placeholder("userId")))
    .prepare("streak");

  return async function readStreak(user, currentTime) {
    const [summary] = await query.execute({ userId: user.id });
    const { longest = 0, recentRanges = [] } = summary ?? {};

    // Only a closed date can end a streak, so a range is current while no closed date follows it.
    const lastClosedDate = getLastClosedDate(user, currentTime);
    const current = getLongestRangeLength(recentRanges.filter(range => range.to >= lastClosedDate));
    return { userId: user.id, current, longest, lastHeldDate: recentRanges.at(-1)?.to ?? null };
  };
}
