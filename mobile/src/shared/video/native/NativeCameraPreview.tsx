import { CLIP_DURATION_MS } from "@triplate/contract";
import { CameraView } from "expo-camera";
import { useImperativeHandle, useRef, type ReactElement, type RefObject } from "react";
import { StyleSheet } from "react-native";
import { getVideoMetaData } from "react-native-compressor";
import type { CameraPreviewProps, Recording } from "../camera";

const RECORDING_BITS_PER_SECOND = 6_000_000;
const STOP_INTERVAL_MS = 50;

async function recordClip(cameraViewRef: RefObject<CameraView | null>, stopSignal: AbortSignal): Promise<Recording> {
  // iOS ignores stopRecording until the recording has started, so the call is repeated until recordAsync settles.
  const stopTimer = setInterval(() => {
    if (!cameraViewRef.current) clearInterval(stopTimer);
    else if (stopSignal.aborted) cameraViewRef.current.stopRecording();
  }, STOP_INTERVAL_MS);

  try {
    // iOS applies videoBitrate only when a codec is given.
    const video = await cameraViewRef.current?.recordAsync({ maxDuration: CLIP_DURATION_MS / 1000, codec: "avc1" });
    if (!video) throw new Error("recordAsync returned no file: CameraView is not mounted");
    // A stopped recording can have no video track, and for such a file getVideoMetaData never settles on iOS.
    if (stopSignal.aborted) return { uri: video.uri, durationMs: 0 };
    const { duration } = await getVideoMetaData(video.uri);
    return { uri: video.uri, durationMs: Math.round(duration * 1000) };
  } finally {
    clearInterval(stopTimer);
  }
}

export function NativeCameraPreview({ ref, isTorchOn, onReady, onError }: CameraPreviewProps): ReactElement {
  const cameraViewRef = useRef<CameraView>(null);

  useImperativeHandle(ref, () => ({ recordClip: stopSignal => recordClip(cameraViewRef, stopSignal) }), []);

  // `mute` precedes `mode`: iOS opens the microphone when it enters video mode unmuted.
  return (
    <CameraView
      ref={cameraViewRef}
      style={StyleSheet.absoluteFill}
      mute
      mode="video"
      facing="back"
      videoQuality="720p"
      videoBitrate={RECORDING_BITS_PER_SECOND}
      enableTorch={isTorchOn}
      onCameraReady={onReady}
      onMountError={onError}
    />
  );
}
