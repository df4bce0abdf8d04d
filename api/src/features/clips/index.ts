export {
  CHECK_CLIP_TASK,
  CHECK_LEASE_MS,
  claimCheck,
  requeueExpiredChecks,
  setCheckLease,
  type CheckJob,
} from "./checkQueue";
export { readClipVideo, SAVE_STILLS_TASK, saveStills, saveThumbnail, shareClipWithReviewers } from "./clipImages";
export { assertVideoUnused } from "./duplicateVideo";
export { mealClips, pendingChecks, type ClipRow } from "./models";
export { deleteOrphanedClips } from "./orphanedClips";
export { getOwnClip, lockOwnMeal } from "./ownership";
export { registerClipRoutes } from "./router";
