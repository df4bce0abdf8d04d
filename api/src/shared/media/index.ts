export { createMediaStorage } from "./createMediaStorage";
export type { MediaStorage } from "./mediaStorage";
