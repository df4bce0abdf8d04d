import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { getErrorMessage } from "@/shared/api";
import type { IdentityProvider } from "@/shared/identity-providers";
import { useServices } from "@/shared/services";
import { spacing } from "@/shared/theme";
import { showToast, Text } from "@/shared/ui";
import { useProviderSignIn } from "../model/useProviderSignIn";

export function ProviderButtons(): ReactElement | null {
  const { t } = useTranslation("welcome");
  const { identityProviders } = useServices();
  const { mutate: signInWithProvider, isPending } = useProviderSignIn();
  if (identityProviders.length === 0) return null;

  // Apple's button has no disabled state.
  function handlePress(provider: IdentityProvider): void {
    if (!isPending) signInWithProvider(provider, { onError: error => showToast(getErrorMessage(error), "danger") });
  }

  return (
    <View style={styles.buttons}>
      {identityProviders.map(provider => (
        <provider.SignInButton key={provider.name} onPress={() => handlePress(provider)} />
      ))}
      <Text variant="caption" color="muted" align="center" accessibilityLiveRegion="polite">
        {isPending ? t("providers.signingIn") : t("providers.emailAlternative")}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  buttons: { gap: spacing.md },
});
