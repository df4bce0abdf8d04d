import { tokenPairSchema } from "@triplate/contract";
import * as SecureStore from "expo-secure-store";
import type { TokenStorage } from ".";

// One entry holds both tokens, so a write cannot leave a mismatched pair.
const TOKENS_KEY = "tokens";
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const nativeTokenStorage: TokenStorage = {
  async readTokens() {
    const json = await SecureStore.getItemAsync(TOKENS_KEY, OPTIONS);
    return json === null ? null : tokenPairSchema.parse(JSON.parse(json));
  },
  writeTokens: tokens => SecureStore.setItemAsync(TOKENS_KEY, JSON.stringify(tokens), OPTIONS),
  deleteTokens: () => SecureStore.deleteItemAsync(TOKENS_KEY, OPTIONS),
};
