// Container parsing only. Decoding is exported from ./decoding, so that the API process loads no native decoder.
export { probeVideo, VideoLimitError } from "./probeVideo";
export { remuxVideo } from "./remuxVideo";
