export {
  discardClip,
  enqueueClip,
  updateClip,
  useClips,
  useQueuedClips,
  useUnsentClip,
  type MealClip,
} from "./model/clipStore";
export {
  getUploadActivity,
  resetUploadRetries,
  updateUploadActivity,
  useUploadActivity,
} from "./model/uploadActivityStore";
export { useUploadStatus, type UploadStatus } from "./model/useUploadStatus";
export { ClipPlayer } from "./ui/ClipPlayer";
export { ClipThumbnail } from "./ui/ClipThumbnail";
