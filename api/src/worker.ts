import type { AppDependencies } from "./dependencies";
import { runCheckJob, type MealChecker } from "./features/checks";
import {
  CHECK_CLIP_TASK,
  deleteOrphanedClips,
  requeueExpiredChecks,
  SAVE_STILLS_TASK,
  saveStills,
  type CheckJob,
} from "./features/clips";
import { purgeDeletedAccounts } from "./features/privacy";
import { notifyReviewers } from "./features/reviews";
import { startJobRunner } from "./shared/jobRunner";
import { startPeriodicTask } from "./shared/periodicTask";
import { extractFrames } from "./shared/video/extractFrames";

const REQUEUE_INTERVAL_MS = 1000;
const CRON_ITEMS = [
  { task: "notify_reviewers", match: "* * * * *" },
  { task: "purge_deleted_accounts", match: "*/10 * * * *" },
  { task: "delete_orphaned_clips", match: "*/10 * * * *" },
];

type WorkerDependencies = Pick<
  AppDependencies,
  "config" | "database" | "logger" | "clock" | "mailer" | "mediaStorage"
> & {
  mealChecker: MealChecker;
};

export interface Worker {
  /** Resolves once the running jobs have finished. */
  stopWorker(): Promise<void>;
}

/** Starts the background jobs. Decoding and inference can block or crash, so they need a process without the API. */
export async function startWorker(dependencies: WorkerDependencies): Promise<Worker> {
  const { database, logger, mediaStorage } = dependencies;
  const videoDependencies = { ...dependencies, extractFrames };

  // A runner executes one job at a time, so a decoder crash interrupts only the clip that caused it.
  const videoRunner = await startJobRunner(dependencies, {
    [CHECK_CLIP_TASK]: payload => runCheckJob(videoDependencies, payload as CheckJob),
    [SAVE_STILLS_TASK]: payload => saveStills(videoDependencies, (payload as { clipId: string }).clipId),
  });
  // Scheduled jobs have their own runner, so that they never delay a check.
  const cronRunner = await startJobRunner(
    dependencies,
    {
      notify_reviewers: () => notifyReviewers(dependencies),
      purge_deleted_accounts: () => purgeDeletedAccounts(dependencies),
      delete_orphaned_clips: () => deleteOrphanedClips(database, mediaStorage),
    },
    CRON_ITEMS,
  );
  const requeueTask = startPeriodicTask(logger, "check requeue", REQUEUE_INTERVAL_MS, () =>
    requeueExpiredChecks(database),
  );

  return {
    async stopWorker() {
      await Promise.all([requeueTask.stopTask(), videoRunner.stop(), cronRunner.stop()]);
    },
  };
}
