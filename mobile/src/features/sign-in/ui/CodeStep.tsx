import { signInCodeSchema } from "@triplate/contract";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { getErrorMessage } from "@/shared/api";
import { typography } from "@/shared/theme";
import { Button, Screen, showToast, Text, TextField } from "@/shared/ui";
import { useCodeRequest, useCodeVerification } from "../model/emailSignIn";

interface CodeStepProps {
  email: string;
  onBack: () => void;
}

export function CodeStep({ email, onBack }: CodeStepProps): ReactElement {
  const { t } = useTranslation("welcome");
  const codeRequest = useCodeRequest();
  const verification = useCodeVerification(email);
  const [codeText, setCodeText] = useState("");
  const [errorMessage, setErrorMessage] = useState<string>();

  function showError(error: Error): void {
    setErrorMessage(getErrorMessage(error));
  }

  function verifyCode(text: string): void {
    const { data: code } = signInCodeSchema.safeParse(text);
    setErrorMessage(code ? undefined : t("code.invalid"));
    if (code && !verification.isPending) verification.mutate(code, { onError: showError });
  }

  function handleChangeText(text: string): void {
    setCodeText(text);
    setErrorMessage(undefined);
    if (signInCodeSchema.safeParse(text).success) verifyCode(text);
  }

  function resendCode(): void {
    handleChangeText("");
    codeRequest.mutate(email, { onSuccess: () => showToast(t("code.resent"), "success"), onError: showError });
  }

  return (
    <Screen
      title={t("code.title")}
      navigation="back"
      onBack={onBack}
      footer={
        <Button label={t("code.submit")} isLoading={verification.isPending} onPress={() => verifyCode(codeText)} />
      }
    >
      <Text color="muted">{t("code.message", { email })}</Text>
      {/* No maxLength: it would truncate a pasted code that contains a separator. */}
      <TextField
        label={t("code.label")}
        value={codeText}
        error={errorMessage}
        onChangeText={handleChangeText}
        onSubmitEditing={() => verifyCode(codeText)}
        autoFocus
        keyboardType="number-pad"
        autoComplete="one-time-code"
        returnKeyType="done"
        style={styles.codeInput}
      />
      <Button label={t("code.resend")} variant="ghost" isLoading={codeRequest.isPending} onPress={resendCode} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  codeInput: { fontSize: typography.display.fontSize, fontWeight: "700", letterSpacing: 8, textAlign: "center" },
});
