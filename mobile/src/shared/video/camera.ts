import type { ComponentType, Ref } from "react";
import type { PermissionAdapter } from "@/shared/device";

export interface Recording {
  /** A temporary file, which the caller deletes. */
  uri: string;
  /** Less than `CLIP_DURATION_MS` when the recording was stopped or interrupted. */
  durationMs: number;
}

export interface CameraRecorder {
  /** Records without audio until `CLIP_DURATION_MS` elapses or `stopSignal` aborts. Calls must not overlap. */
  recordClip(stopSignal: AbortSignal): Promise<Recording>;
}

export interface CameraPreviewProps {
  /** Usable once `onReady` has been called. */
  ref: Ref<CameraRecorder>;
  isTorchOn: boolean;
  onReady: () => void;
  onError: () => void;
}

export interface Camera extends PermissionAdapter {
  /** Fills its parent with the back camera's picture. */
  Preview: ComponentType<CameraPreviewProps>;
}
