import { Camera as ExpoCamera } from "expo-camera";
import { getPermissionState } from "@/shared/device";
import type { Camera } from "../camera";
import { NativeCameraPreview } from "./NativeCameraPreview";

export const nativeCamera: Camera = {
  Preview: NativeCameraPreview,
  getPermission: () => ExpoCamera.getCameraPermissionsAsync().then(getPermissionState),
  requestPermission: () => ExpoCamera.requestCameraPermissionsAsync().then(getPermissionState),
};
