import { MAX_REPORT_NOTE_LENGTH, REPORT_REASONS, type CoachMessage, type ReportReason } from "@triplate/contract";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { getErrorMessage } from "@/shared/api";
import { createThemedStyles, spacing } from "@/shared/theme";
import { Banner, BottomSheet, Button, ChoiceChip, showToast, Text, TextField } from "@/shared/ui";
import { useReportMutation } from "../model/useReportMutation";

export type ReportTarget = Pick<CoachMessage, "id" | "text">;

interface ReportSheetProps {
  target: ReportTarget;
  isVisible: boolean;
  onClose: () => void;
}

export function ReportSheet({ target, isVisible, onClose }: ReportSheetProps): ReactElement {
  const { t } = useTranslation("coach");
  const styles = useStyles();
  const [selectedReason, setSelectedReason] = useState<ReportReason>();
  const [note, setNote] = useState("");
  const reportMutation = useReportMutation(target.id);

  function handleSuccess(): void {
    onClose();
    showToast(t("report.success"), "success");
  }

  function submitReport(): void {
    if (selectedReason) reportMutation.mutate({ reason: selectedReason, note }, { onSuccess: handleSuccess });
  }

  return (
    <BottomSheet isVisible={isVisible} title={t("report.title")} onClose={onClose}>
      <View style={styles.quote}>
        <Text color="muted" numberOfLines={2}>
          {target.text}
        </Text>
      </View>
      <View style={styles.group}>
        <Text variant="label">{t("report.reasonLabel")}</Text>
        <View role="radiogroup" aria-label={t("report.reasonLabel")} style={styles.reasons}>
          {REPORT_REASONS.map(reason => (
            <View key={reason} style={styles.reason}>
              <ChoiceChip
                label={t(`report.reasons.${reason}`)}
                isSelected={reason === selectedReason}
                onPress={() => setSelectedReason(reason)}
              />
            </View>
          ))}
        </View>
      </View>
      <View style={styles.group}>
        <TextField
          multiline
          label={t("report.noteLabel")}
          autoComplete="off"
          maxLength={MAX_REPORT_NOTE_LENGTH}
          returnKeyType="done"
          submitBehavior="blurAndSubmit"
          value={note}
          onChangeText={setNote}
        />
        <Text variant="caption" color="muted">
          {t("report.disclosure")}
        </Text>
      </View>
      {reportMutation.isError && (
        <Banner tone="danger" icon="alert-circle-outline" message={getErrorMessage(reportMutation.error)} />
      )}
      <Button
        label={t("report.submit")}
        disabled={!selectedReason}
        isLoading={reportMutation.isPending}
        onPress={submitReport}
      />
    </BottomSheet>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  quote: { paddingStart: spacing.md, borderStartWidth: 3, borderColor: colors.border },
  group: { gap: spacing.sm },
  reasons: { flexDirection: "row", flexWrap: "wrap", gap: spacing.sm },
  reason: { flexGrow: 1, minWidth: "48.5%" },
}));
