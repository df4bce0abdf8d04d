import { createAccountStore } from "@/shared/storage";

interface SessionState {
  /** The account that owns the data on this device. It remains set after the session expires. */
  userId: string | null;
  isSignedIn: boolean;
  /** Per device, because a new phone needs its own permission requests. */
  hasCompletedOnboarding: boolean;
}

export const useSessionStore = createAccountStore<SessionState>("session", () => ({
  userId: null,
  isSignedIn: false,
  hasCompletedOnboarding: false,
}));

/** Keeps the account's data, so that queued clips and edits still sync if the same user signs in again. */
export function expireSession(): void {
  useSessionStore.setState({ isSignedIn: false });
}

export function completeOnboarding(): void {
  useSessionStore.setState({ hasCompletedOnboarding: true });
}
