import { eq } from "drizzle-orm";
import type { Database, Transaction } from "../../shared/database";
import type { MediaStorage } from "../../shared/media";
import { encodeJpeg, type Frame, type FrameExtractor } from "../../shared/video";
import { enqueueJob } from "./enqueueJob";
import { getStillKey, getThumbnailKey, getVideoKey } from "./mediaKeys";
import { mealClips, type ClipRow } from "./models";

export const SAVE_STILLS_TASK = "save_stills";
const THUMBNAIL_SHORT_SIDE_PIXELS = 256;
const STILL_SHORT_SIDE_PIXELS = 720;

interface DecodingDependencies {
  database: Database;
  mediaStorage: MediaStorage;
  extractFrames: FrameExtractor;
}

export async function readClipVideo(mediaStorage: MediaStorage, clip: ClipRow): Promise<Buffer> {
  const video = await mediaStorage.readFile(getVideoKey(clip));
  if (!video) throw new Error(`media storage has no video for clip ${clip.id}`);
  return video;
}

export async function saveThumbnail(mediaStorage: MediaStorage, clip: ClipRow, frames: Frame[]): Promise<void> {
  const middleFrame = frames[Math.floor(frames.length / 2)]!;
  await mediaStorage.saveFile(getThumbnailKey(clip), await encodeJpeg(middleFrame, THUMBNAIL_SHORT_SIDE_PIXELS));
}

/** Lets reviewers fetch the clip, and enqueues its stills, which the console shows if it cannot play the codec. */
export async function shareClipWithReviewers(transaction: Transaction, clipId: string): Promise<void> {
  await transaction.update(mealClips).set({ isSharedWithReviewers: true }).where(eq(mealClips.id, clipId));
  await enqueueJob(transaction, SAVE_STILLS_TASK, { clipId });
}

export async function saveStills(
  { database, mediaStorage, extractFrames }: DecodingDependencies,
  clipId: string,
): Promise<void> {
  const [clip] = await database.select().from(mealClips).where(eq(mealClips.id, clipId));
  if (!clip) return;
  const frames = await extractFrames(await readClipVideo(mediaStorage, clip), STILL_SHORT_SIDE_PIXELS);
  // A clip whose check timed out has no thumbnail yet.
  await saveThumbnail(mediaStorage, clip, frames);
  for (const [frameIndex, frame] of frames.entries()) {
    await mediaStorage.saveFile(getStillKey(clip, frameIndex), await encodeJpeg(frame));
  }
}
