import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { getErrorMessage } from "@/shared/api";
import { spacing } from "@/shared/theme";
import { Banner, BottomSheet, Button, IconBadge, Text } from "@/shared/ui";
import { useCreateReviewRequest } from "../model/useCreateReviewRequest";
import type { ServerResult } from "../model/useMealResult";

const EXPLANATIONS = [
  { key: "visibility", icon: "eye-outline" },
  { key: "timing", icon: "moon-outline" },
  { key: "pause", icon: "pause-outline" },
  { key: "later", icon: "calendar-outline" },
] as const;

/** Opens a sheet that explains a review, from which the user sends the request. */
export function ReviewRequestButton({ result }: { result: ServerResult }): ReactElement {
  const { t } = useTranslation("checkResult");
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const reviewRequest = useCreateReviewRequest(result);

  function openSheet(): void {
    reviewRequest.reset();
    setIsSheetVisible(true);
  }

  return (
    <>
      <Button
        label={t("actions.requestReview")}
        icon="eye-outline"
        variant={result.canRecord ? "secondary" : "primary"}
        onPress={openSheet}
      />
      <BottomSheet isVisible={isSheetVisible} title={t("reviewSheet.title")} onClose={() => setIsSheetVisible(false)}>
        {EXPLANATIONS.map(({ key, icon }) => (
          <View key={key} style={styles.explanation}>
            <IconBadge icon={icon} tone="info" size={40} />
            <Text style={styles.explanationText}>{t(`reviewSheet.${key}`)}</Text>
          </View>
        ))}
        {reviewRequest.isError && (
          <Banner tone="danger" icon="alert-circle-outline" message={getErrorMessage(reviewRequest.error)} />
        )}
        <Button label={t("reviewSheet.confirm")} isLoading={reviewRequest.isPending} onPress={reviewRequest.mutate} />
      </BottomSheet>
    </>
  );
}

const styles = StyleSheet.create({
  explanation: { flexDirection: "row", alignItems: "center", gap: spacing.md },
  explanationText: { flex: 1 },
});
