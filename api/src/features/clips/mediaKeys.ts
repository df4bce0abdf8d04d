import type { ClipRow } from "./models";

function getKeyPrefix(clip: ClipRow): string {
  return `${clip.userId}/${clip.id}`;
}

export function getVideoKey(clip: ClipRow): string {
  return `${getKeyPrefix(clip)}/video.mp4`;
}

export function getThumbnailKey(clip: ClipRow): string {
  return `${getKeyPrefix(clip)}/thumbnail.jpg`;
}

export function getStillKey(clip: ClipRow, frameIndex: number): string {
  return `${getKeyPrefix(clip)}/still-${frameIndex}.jpg`;
}
