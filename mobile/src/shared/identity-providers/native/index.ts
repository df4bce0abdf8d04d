import { Platform } from "react-native";
import type { IdentityProvider } from "..";
import { appleProvider } from "./appleProvider";
import { createGoogleProvider } from "./googleProvider";

/** Lists the providers that this build has configured for the current platform. */
export function createNativeIdentityProviders(): IdentityProvider[] {
  const isIos = Platform.OS === "ios";
  const webClientId = process.env.EXPO_PUBLIC_GOOGLE_WEB_CLIENT_ID;
  const iosClientId = process.env.EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID;

  const providers: IdentityProvider[] = [];
  if (isIos && process.env.EXPO_PUBLIC_APPLE_SIGN_IN === "true") providers.push(appleProvider);
  if (webClientId && (iosClientId || !isIos)) providers.push(createGoogleProvider({ webClientId, iosClientId }));
  return providers;
}
