import { MAX_USER_MESSAGE_LENGTH } from "@triplate/contract";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { radius, spacing } from "@/shared/theme";
import { IconButton, TextField } from "@/shared/ui";
import { setDraft, useChatStore } from "../model/chatStore";

interface MessageComposerProps {
  isSending: boolean;
  onSend: (text: string) => void;
}

export function MessageComposer({ isSending, onSend }: MessageComposerProps): ReactElement {
  const { t } = useTranslation("coach");
  const draft = useChatStore(state => state.draft);
  const text = draft.trim();
  const isTooLong = text.length > MAX_USER_MESSAGE_LENGTH;

  function sendDraft(): void {
    onSend(text);
    setDraft("");
  }

  return (
    <View style={styles.composer}>
      <View style={styles.field}>
        <TextField
          isLabelHidden
          multiline
          label={t("composer.label")}
          placeholder={t("composer.label")}
          autoComplete="off"
          error={
            isTooLong ? t("composer.tooLong", { length: text.length, maxLength: MAX_USER_MESSAGE_LENGTH }) : undefined
          }
          value={draft}
          onChangeText={setDraft}
          style={styles.input}
        />
      </View>
      <IconButton
        icon="arrow-up"
        variant="primary"
        label={t("composer.send")}
        disabled={text === "" || isTooLong || isSending}
        onPress={sendDraft}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  composer: { flexDirection: "row", alignItems: "center", gap: spacing.sm },
  field: { flex: 1 },
  input: { maxHeight: 120, paddingHorizontal: spacing.lg, borderRadius: radius.lg },
});
