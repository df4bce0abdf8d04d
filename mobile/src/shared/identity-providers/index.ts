import type { AppleSignInRequest, GoogleSignInRequest } from "@triplate/contract";
import type { ComponentType } from "react";

export interface SignInButtonProps {
  onPress: () => void;
}

export interface IdentityProvider {
  name: "apple" | "google";
  SignInButton: ComponentType<SignInButtonProps>;
  /** Shows the provider's prompt. Resolves to the body of POST /auth/{name}, or to null if the user cancels. */
  requestCredential(): Promise<AppleSignInRequest | GoogleSignInRequest | null>;
}
