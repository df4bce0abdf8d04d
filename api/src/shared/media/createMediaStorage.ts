import { createDirectoryStorage } from "./directoryStorage";
import type { MediaStorage } from "./mediaStorage";
import { createS3Storage, type S3Options } from "./s3Storage";

export function createMediaStorage({ s3, mediaDirectory }: { s3?: S3Options; mediaDirectory?: string }): MediaStorage {
  if (s3) return createS3Storage(s3);
  if (mediaDirectory) return createDirectoryStorage(mediaDirectory);
  throw new Error("Either s3 or mediaDirectory must be configured.");
}
