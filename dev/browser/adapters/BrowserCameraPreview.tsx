import { useEffect, useEffectEvent, useImperativeHandle, useRef, type ReactNode } from "react";
import type { CameraPreviewProps } from "@/shared/video";
import { closeCameraStream, openCameraStream, useCameraImageStore } from "./cameraStream";
import { recordVideo } from "./recordVideo";

const VIDEO_STYLE = { position: "absolute", width: "100%", height: "100%", objectFit: "cover" } as const;

export function BrowserCameraPreview({ ref, onReady, onError }: CameraPreviewProps): ReactNode {
  const videoRef = useRef<HTMLVideoElement>(null);
  const imageFile = useCameraImageStore(state => state.imageFile);
  const reportError = useEffectEvent(onError);

  useImperativeHandle(ref, () => ({
    recordClip: stopSignal => recordVideo(videoRef.current!, stopSignal),
  }));

  useEffect(() => {
    const controller = new AbortController();
    openCameraStream(imageFile).then(
      stream => {
        if (controller.signal.aborted || !videoRef.current) return closeCameraStream(stream);
        controller.signal.addEventListener("abort", () => closeCameraStream(stream));
        videoRef.current.srcObject = stream;
      },
      () => reportError(),
    );
    return () => controller.abort();
  }, [imageFile]);

  return <video ref={videoRef} data-testid="camera-preview" style={VIDEO_STYLE} onPlaying={onReady} autoPlay muted />;
}
