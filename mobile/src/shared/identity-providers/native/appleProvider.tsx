import type { AppleSignInRequest } from "@triplate/contract";
import {
  AppleAuthenticationButton,
  AppleAuthenticationButtonStyle,
  AppleAuthenticationButtonType,
  AppleAuthenticationScope,
  formatFullName,
  signInAsync,
} from "expo-apple-authentication";
import { CryptoDigestAlgorithm, digestStringAsync, randomUUID } from "expo-crypto";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import type { IdentityProvider, SignInButtonProps } from "..";
import { radius, useTheme } from "../../theme";

function AppleSignInButton({ onPress }: SignInButtonProps): ReactElement {
  const { isDark } = useTheme();
  return (
    <AppleAuthenticationButton
      buttonType={AppleAuthenticationButtonType.SIGN_IN}
      buttonStyle={isDark ? AppleAuthenticationButtonStyle.WHITE : AppleAuthenticationButtonStyle.BLACK}
      cornerRadius={radius.md}
      onPress={onPress}
      style={styles.button}
    />
  );
}

function isCancellationError(error: unknown): boolean {
  return error instanceof Error && "code" in error && error.code === "ERR_REQUEST_CANCELED";
}

async function requestCredential(): Promise<AppleSignInRequest | null> {
  const nonce = randomUUID();
  try {
    const { identityToken, fullName } = await signInAsync({
      requestedScopes: [AppleAuthenticationScope.FULL_NAME, AppleAuthenticationScope.EMAIL],
      nonce: await digestStringAsync(CryptoDigestAlgorithm.SHA256, nonce),
    });
    if (!identityToken) throw new Error("the Apple credential has no identityToken");
    // Apple provides the name only at the first sign-in.
    return { idToken: identityToken, nonce, displayName: fullName?.givenName ? formatFullName(fullName) : undefined };
  } catch (error) {
    if (isCancellationError(error)) return null;
    throw error;
  }
}

export const appleProvider: IdentityProvider = { name: "apple", SignInButton: AppleSignInButton, requestCredential };

const styles = StyleSheet.create({
  button: { width: "100%", height: 48 },
});
