import { emailSchema } from "@triplate/contract";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useSessionStore } from "@/entities/session";
import { getErrorMessage } from "@/shared/api";
import { Banner, Button, LegalLinks, Screen, TextField } from "@/shared/ui";
import { useCodeRequest } from "../model/emailSignIn";
import { ProviderButtons } from "./ProviderButtons";
import { WelcomeHero } from "./WelcomeHero";

interface EmailStepProps {
  initialEmail: string;
  onCodeSent: (email: string) => void;
}

export function EmailStep({ initialEmail, onCodeSent }: EmailStepProps): ReactElement {
  const { t } = useTranslation("welcome");
  const hasSessionExpired = useSessionStore(state => state.userId !== null && !state.isSignedIn);
  const codeRequest = useCodeRequest();
  const [emailText, setEmailText] = useState(initialEmail);
  const [errorMessage, setErrorMessage] = useState<string>();

  function handleChangeText(text: string): void {
    setEmailText(text);
    setErrorMessage(undefined);
  }

  function requestCode(): void {
    const { data: email } = emailSchema.safeParse(emailText);
    setErrorMessage(email ? undefined : t("email.invalid"));
    if (!email || codeRequest.isPending) return;
    codeRequest.mutate(email, {
      onSuccess: () => onCodeSent(email),
      onError: error => setErrorMessage(getErrorMessage(error)),
    });
  }

  const form = (
    <>
      <TextField
        label={t("email.label")}
        placeholder={t("email.placeholder")}
        value={emailText}
        error={errorMessage}
        onChangeText={handleChangeText}
        onSubmitEditing={requestCode}
        keyboardType="email-address"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="send"
      />
      <Button label={t("email.submit")} isLoading={codeRequest.isPending} onPress={requestCode} />
      <LegalLinks />
    </>
  );

  return (
    <Screen footer={form}>
      <WelcomeHero />
      {hasSessionExpired && <Banner message={t("sessionExpired")} />}
      <ProviderButtons />
    </Screen>
  );
}
