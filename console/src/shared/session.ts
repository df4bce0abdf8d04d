import type { TokenPair } from "@triplate/contract";
import { create } from "zustand";
import { persist } from "zustand/middleware";

interface SessionState {
  tokens: TokenPair | null;
}

export const useSessionStore = create(persist((): SessionState => ({ tokens: null }), { name: "console-session" }));

// Refresh tokens rotate, so every tab must adopt the pair that another tab has stored.
window.addEventListener("storage", () => useSessionStore.persist.rehydrate());
