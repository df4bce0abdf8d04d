import type { ClipRow } from "./models";

export function getDirectoryKey(clip: ClipRow): string {
  return `${clip.userId}/${clip.id}`;
}

export function getVideoKey(clip: ClipRow): string {
  return `${getDirectoryKey(clip)}/video.mp4`;
}

export function getThumbnailKey(clip: ClipRow): string {
  return `${getDirectoryKey(clip)}/thumbnail.jpg`;
}

export function getStillKey(clip: ClipRow, frameIndex: number): string {
  return `${getDirectoryKey(clip)}/still-${frameIndex}.jpg`;
}
