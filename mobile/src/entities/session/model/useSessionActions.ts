import { useQueryClient } from "@tanstack/react-query";
import type { SignInResponse } from "@triplate/contract";
import { USER_QUERY_KEY, useTokenManager } from "@/shared/api";
import { resetAccountData } from "@/shared/storage";
import { useSessionStore } from "./sessionStore";

interface SessionActions {
  signIn: (response: SignInResponse) => Promise<void>;
  signOut: () => void;
}

export function useSessionActions(): SessionActions {
  const tokenManager = useTokenManager();
  const queryClient = useQueryClient();

  async function signIn({ user, ...tokens }: SignInResponse): Promise<void> {
    if (useSessionStore.getState().userId !== user.id) resetAccountData();
    await tokenManager.startSession(tokens);
    queryClient.setQueryData(USER_QUERY_KEY, user);
    useSessionStore.setState({ userId: user.id, isSignedIn: true });
  }

  function signOut(): void {
    void tokenManager.endSession();
    resetAccountData();
  }

  return { signIn, signOut };
}
