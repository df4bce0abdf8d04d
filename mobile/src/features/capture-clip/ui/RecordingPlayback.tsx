import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { ClipPlayer } from "@/entities/clip";
import type { Meal } from "@/entities/meal";
import { spacing } from "@/shared/theme";
import { Button } from "@/shared/ui";
import type { CapturedRecording } from "../model/useClipRecorder";
import { useClipSubmission } from "../model/useClipSubmission";
import { CaptureLayout } from "./CaptureLayout";

interface RecordingPlaybackProps {
  meal: Meal;
  recording: CapturedRecording;
  onRetake: () => void;
}

export function RecordingPlayback({ meal, recording, onRetake }: RecordingPlaybackProps): ReactElement {
  const { t } = useTranslation("capture");
  const { status, submitClip } = useClipSubmission(meal, recording);
  const isSaving = status === "saving";

  return (
    <CaptureLayout
      meal={meal}
      hint={t(status === "error" ? "playback.saveFailed" : "playback.hint")}
      controls={
        <View style={styles.actions}>
          <Button
            label={t("playback.retake")}
            icon="refresh"
            variant="secondary"
            disabled={isSaving}
            onPress={onRetake}
            style={styles.action}
          />
          <Button
            label={t("playback.submit")}
            icon="checkmark"
            isLoading={isSaving}
            onPress={submitClip}
            style={styles.action}
          />
        </View>
      }
    >
      <ClipPlayer uri={recording.uri} />
    </CaptureLayout>
  );
}

const styles = StyleSheet.create({
  actions: { alignSelf: "stretch", flexDirection: "row", flexWrap: "wrap", gap: spacing.md },
  action: { flexGrow: 1, minHeight: 56 },
});
