export { encodeJpeg } from "./encodeJpeg";
export { extractFrames } from "./extractFrames";
