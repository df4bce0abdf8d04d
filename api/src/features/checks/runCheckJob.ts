import { eq } from "drizzle-orm";
import type { Clock } from "../../shared/clock";
import type { Database } from "../../shared/database";
import type { Logger } from "../../shared/logger";
import type { MediaStorage } from "../../shared/media";
import { startPeriodicTask } from "../../shared/periodicTask";
import type { FrameExtractor } from "../../shared/video";
import {
  CHECK_LEASE_MS,
  claimCheck,
  mealClips,
  readClipVideo,
  saveThumbnail,
  setCheckLease,
  type CheckJob,
  type ClipRow,
} from "../clips";
import { dishes } from "../dishes";
import { recordUnavailableCheck } from "./checkTimeout";
import type { MealChecker, MealCheckInput } from "./mealChecker";
import { clipEmbeddings } from "./models";
import { recordVerdict } from "./recordVerdict";
import { listReferenceEmbeddings } from "./referenceEmbeddings";

/** An attempt that crashes the process counts too, so one clip cannot crash workers indefinitely. */
const MAX_ATTEMPT_COUNT = 3;
const RETRY_DELAY_MS = 500;
const LEASE_RENEWAL_INTERVAL_MS = CHECK_LEASE_MS / 4;

interface CheckDependencies {
  database: Database;
  clock: Clock;
  logger: Logger;
  mediaStorage: MediaStorage;
  mealChecker: MealChecker;
  extractFrames: FrameExtractor;
}

async function checkClip(
  { database, clock, mediaStorage, mealChecker, extractFrames }: CheckDependencies,
  clip: ClipRow,
  dish: MealCheckInput["dish"],
): Promise<void> {
  const [video, referenceEmbeddings] = await Promise.all([
    readClipVideo(mediaStorage, clip),
    listReferenceEmbeddings(database, clip),
  ]);
  const frames = await extractFrames(video);
  const [{ embedding, ...result }] = await Promise.all([
    mealChecker.checkMeal({ frames, dish, referenceEmbeddings }),
    saveThumbnail(mediaStorage, clip, frames),
  ]);
  await database.transaction(async transaction => {
    const isRecorded = await recordVerdict(transaction, { clip, source: "auto", result }, clock.getCurrentTime());
    if (isRecorded && embedding) await transaction.insert(clipEmbeddings).values({ clipId: clip.id, ...embedding });
  });
}

/** Makes one attempt at a check. After a failed attempt the lease expires, which enqueues the next one. */
export async function runCheckJob(dependencies: CheckDependencies, job: CheckJob): Promise<void> {
  const { database, clock, logger } = dependencies;
  const [row] = await database
    .select({ clip: mealClips, dish: { id: dishes.id, name: dishes.name } })
    .from(mealClips)
    .innerJoin(dishes, eq(dishes.id, mealClips.dishId))
    .where(eq(mealClips.id, job.clipId));
  if (!row || !(await claimCheck(database, job))) return;
  if (job.attemptCount >= MAX_ATTEMPT_COUNT) {
    logger.error(job, "check exceeded its attempt limit");
    return recordUnavailableCheck(database, row.clip, clock.getCurrentTime());
  }

  const leaseRenewal = startPeriodicTask(logger, "lease renewal", LEASE_RENEWAL_INTERVAL_MS, () =>
    setCheckLease(database, job.clipId, CHECK_LEASE_MS),
  );
  try {
    await checkClip(dependencies, row.clip, row.dish).finally(leaseRenewal.stopTask);
  } catch (error) {
    logger.error({ err: error, ...job }, "check attempt failed");
    await setCheckLease(database, job.clipId, RETRY_DELAY_MS);
  }
}
