import { GoogleSignin, GoogleSigninButton } from "@react-native-google-signin/google-signin";
import type { GoogleSignInRequest } from "@triplate/contract";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import type { IdentityProvider, SignInButtonProps } from "..";

function GoogleSignInButton({ onPress }: SignInButtonProps): ReactElement {
  return (
    <GoogleSigninButton size={GoogleSigninButton.Size.Wide} color="light" onPress={onPress} style={styles.button} />
  );
}

async function requestCredential(): Promise<GoogleSignInRequest | null> {
  await GoogleSignin.hasPlayServices();
  const response = await GoogleSignin.signIn();
  if (response.type === "cancelled") return null;

  // The app has its own session. Ending Google's makes the next sign-in show the account chooser.
  await GoogleSignin.signOut();
  const { idToken } = response.data;
  if (!idToken) throw new Error("the Google credential has no idToken; webClientId must identify a web client");
  return { idToken };
}

export function createGoogleProvider(clientIds: { webClientId: string; iosClientId?: string }): IdentityProvider {
  GoogleSignin.configure(clientIds);
  return { name: "google", SignInButton: GoogleSignInButton, requestCredential };
}

const styles = StyleSheet.create({
  button: { width: "100%" },
});
