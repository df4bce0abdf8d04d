import { tokenPairSchema } from "@triplate/contract";
import type { TokenStorage } from "@/shared/token-storage";

const STORAGE_KEY = "tokens";

export const browserTokenStorage: TokenStorage = {
  readTokens: async () => tokenPairSchema.nullable().parse(JSON.parse(localStorage.getItem(STORAGE_KEY) ?? "null")),
  writeTokens: async tokens => localStorage.setItem(STORAGE_KEY, JSON.stringify(tokens)),
  deleteTokens: async () => localStorage.removeItem(STORAGE_KEY),
};
