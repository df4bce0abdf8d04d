// extractFrames is not exported here, so that the API process does not load the native decoder.
export { encodeJpeg } from "./encodeJpeg";
export type { Frame, FrameExtractor } from "./frame";
export { probeVideo, VideoLimitError } from "./probeVideo";
export { remuxVideo } from "./remuxVideo";
