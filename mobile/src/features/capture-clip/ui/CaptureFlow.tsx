import { useEffect, useState, type ReactElement } from "react";
import type { Meal } from "@/entities/meal";
import { useServices } from "@/shared/services";
import type { CapturedRecording } from "../model/useClipRecorder";
import { RecordingPlayback } from "./RecordingPlayback";
import { Viewfinder } from "./Viewfinder";

export function CaptureFlow({ meal }: { meal: Meal }): ReactElement {
  const { clipFiles } = useServices();
  const [recording, setRecording] = useState<CapturedRecording>();
  const [isTorchOn, setIsTorchOn] = useState(false);
  const [restartCount, setRestartCount] = useState(0);

  // The temporary file is deleted on Retake and when the screen closes. Submit has copied it by then.
  useEffect(() => {
    if (recording) return () => void clipFiles.deleteTemporaryFile(recording.uri);
  }, [clipFiles, recording]);

  if (recording)
    return <RecordingPlayback meal={meal} recording={recording} onRetake={() => setRecording(undefined)} />;

  return (
    <Viewfinder
      key={restartCount}
      meal={meal}
      isTorchOn={isTorchOn}
      onToggleTorch={() => setIsTorchOn(!isTorchOn)}
      onRecorded={setRecording}
      onRestart={() => setRestartCount(restartCount + 1)}
    />
  );
}
