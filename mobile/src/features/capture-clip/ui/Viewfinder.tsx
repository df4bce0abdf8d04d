import { useRef, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { Meal } from "@/entities/meal";
import { useServices } from "@/shared/services";
import { Button, EmptyState, IconButton, Screen } from "@/shared/ui";
import type { CameraRecorder } from "@/shared/video";
import { useClipRecorder, type CapturedRecording } from "../model/useClipRecorder";
import { CaptureLayout } from "./CaptureLayout";
import { PlateGuide } from "./PlateGuide";
import { RecordButton } from "./RecordButton";

interface ViewfinderProps {
  meal: Meal;
  isTorchOn: boolean;
  onToggleTorch: () => void;
  onRecorded: (recording: CapturedRecording) => void;
  onRestart: () => void;
}

export function Viewfinder({ meal, isTorchOn, onToggleTorch, onRecorded, onRestart }: ViewfinderProps): ReactElement {
  const { t } = useTranslation(["capture", "common"]);
  const { camera } = useServices();
  const cameraRef = useRef<CameraRecorder>(null);
  const recorder = useClipRecorder(cameraRef, onRecorded);
  const isRecording = recorder.status === "recording";

  if (recorder.status === "error") {
    return (
      <Screen navigation="close" footer={<Button label={t("common:actions.retry")} onPress={onRestart} />}>
        <EmptyState icon="videocam-off-outline" title={t("cameraError.title")} message={t("cameraError.message")} />
      </Screen>
    );
  }

  return (
    <CaptureLayout
      meal={meal}
      hint={t(`hints.${recorder.status}`)}
      headerAction={
        <IconButton
          icon={isTorchOn ? "flashlight" : "flashlight-outline"}
          variant={isTorchOn ? "primary" : "overlay"}
          label={t(isTorchOn ? "torch.turnOff" : "torch.turnOn")}
          onPress={onToggleTorch}
        />
      }
      controls={
        <RecordButton
          isRecording={isRecording}
          disabled={recorder.status === "starting"}
          onStart={recorder.startRecording}
          onRelease={recorder.handleRelease}
        />
      }
    >
      <camera.Preview
        ref={cameraRef}
        isTorchOn={isTorchOn}
        onReady={recorder.handleCameraReady}
        onError={recorder.handleCameraError}
      />
      <PlateGuide isRecording={isRecording} />
    </CaptureLayout>
  );
}
