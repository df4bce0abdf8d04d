import type { ReviewQueueItem } from "@triplate/contract";
import { and, eq, isNull, sql } from "drizzle-orm";
import type { Config } from "../../shared/config";
import type { Database } from "../../shared/database";
import { checkResultColumns, mealChecks } from "../checks";
import { mealClips } from "../clips";
import { dishes, getDishPhotoUrl } from "../dishes";
import { users } from "../users";
import { reviewRequests } from "./models";
import { serializeReview } from "./serializeReview";

const MAX_QUEUE_LENGTH = 200;

/** Lists the oldest open reviews, except those of the reviewer's own meals and of accounts that await deletion. */
export async function listOpenReviews(
  { config, database }: { config: Config; database: Database },
  reviewerEmail: string | null,
): Promise<ReviewQueueItem[]> {
  const rows = await database
    .select({ review: reviewRequests, dish: dishes, check: checkResultColumns })
    .from(reviewRequests)
    .innerJoin(mealClips, eq(mealClips.id, reviewRequests.clipId))
    .innerJoin(mealChecks, and(eq(mealChecks.clipId, mealClips.id), eq(mealChecks.source, "auto")))
    .innerJoin(dishes, eq(dishes.id, mealClips.dishId))
    .innerJoin(users, eq(users.id, mealClips.userId))
    .where(
      and(
        eq(reviewRequests.state, "open"),
        isNull(users.deletionRequestedAt),
        sql`${users.email} is distinct from ${reviewerEmail}`,
      ),
    )
    .orderBy(reviewRequests.createdAt, reviewRequests.id)
    .limit(MAX_QUEUE_LENGTH);

  return rows.map(({ review, dish, check }) => ({
    ...serializeReview(review),
    dish: { id: dish.id, name: dish.name, photoUrl: getDishPhotoUrl(config.publicUrl, dish) },
    check,
  }));
}
