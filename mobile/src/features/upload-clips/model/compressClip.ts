import { MAX_CLIP_BYTES } from "@triplate/contract";
import type { AppServices } from "@/shared/services";
import { applyTimeout } from "@/shared/timeout";
import type { CompressionProfile } from "@/shared/video";
import { ClipRejectedError } from "./clipRejection";

const COMPRESSION_TIMEOUT_MS = 15_000;

/** The second profile is used only when the first one's output exceeds MAX_CLIP_BYTES. */
const COMPRESSION_PROFILES: CompressionProfile[] = [
  { maxDimensionPx: 1280, bitsPerSecond: 2_500_000 },
  { maxDimensionPx: 854, bitsPerSecond: 1_000_000 },
];

/** Returns the URI of a file of at most MAX_CLIP_BYTES: a temporary file, or `sourceUri` itself. */
export async function compressClip(
  { videoCompressor, clipFiles }: Pick<AppServices, "videoCompressor" | "clipFiles">,
  sourceUri: string,
): Promise<string> {
  for (const profile of COMPRESSION_PROFILES) {
    const compression = applyTimeout(videoCompressor.compressVideo(sourceUri, profile), COMPRESSION_TIMEOUT_MS);
    // The encoder can fail, as it does in the background on iOS. The recording is usually within the limit as it is.
    const outputUri = await compression.catch(() => sourceUri);
    if ((await clipFiles.getFileSize(outputUri)) <= MAX_CLIP_BYTES) return outputUri;
    if (outputUri !== sourceUri) await clipFiles.deleteTemporaryFile(outputUri);
  }
  throw new ClipRejectedError("payload_too_large", `${sourceUri} exceeds ${MAX_CLIP_BYTES} bytes after compression`);
}
