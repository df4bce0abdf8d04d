export { nativeCamera } from "./nativeCamera";
export { nativeClipFiles } from "./nativeClipFiles";
export { nativeVideoCompressor } from "./nativeVideoCompressor";
