import type { PermissionState } from "@/shared/device";
import type { Camera } from "@/shared/video";
import { BrowserCameraPreview } from "./BrowserCameraPreview";
import { closeCameraStream, openCameraStream, useCameraImageStore } from "./cameraStream";

const PERMISSION_STATES = { granted: "granted", prompt: "undetermined", denied: "blocked" } as const;

async function getPermission(): Promise<PermissionState> {
  if (useCameraImageStore.getState().imageFile) return "granted";
  const { state } = await navigator.permissions.query({ name: "camera" });
  return PERMISSION_STATES[state];
}

async function requestPermission(): Promise<PermissionState> {
  try {
    closeCameraStream(await openCameraStream(useCameraImageStore.getState().imageFile));
    return "granted";
  } catch {
    return "blocked";
  }
}

export const browserCamera: Camera = { Preview: BrowserCameraPreview, getPermission, requestPermission };
