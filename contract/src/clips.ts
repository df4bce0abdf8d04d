import { z } from "zod";
import { timestampSchema } from "./dates";

export const CLIP_DURATION_MS = 3000;
export const MIN_CLIP_DURATION_MS = 2500;
export const MAX_CLIP_DURATION_MS = 3500;
export const MAX_CLIP_BYTES = 8 * 1024 * 1024;
/** The number of frames that the check reads, and of stills that a reviewer sees. */
export const CLIP_FRAME_COUNT = 3;

/** The multipart fields that precede `file` in POST /clips. */
export const clipUploadFieldsSchema = z.object({
  plannedMealId: z.uuid(),
  capturedAt: timestampSchema,
  durationMs: z.coerce.number().nonnegative(),
  clipId: z.uuid().optional(),
});
export type ClipUploadFields = z.infer<typeof clipUploadFieldsSchema>;

export const clipUploadResponseSchema = z.object({ clipId: z.uuid() });

export function isClipDurationAccepted(durationMs: number): boolean {
  return durationMs >= MIN_CLIP_DURATION_MS && durationMs <= MAX_CLIP_DURATION_MS;
}
