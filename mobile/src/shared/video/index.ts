export type { Camera, CameraPreviewProps, CameraRecorder, Recording } from "./camera";
export type { ClipFiles } from "./clipFiles";
export type { CompressionProfile, VideoCompressor } from "./videoCompressor";
