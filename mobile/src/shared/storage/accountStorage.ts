import { createMMKV } from "react-native-mmkv";
import { create, type StateCreator, type StoreApi, type UseBoundStore } from "zustand";
import { createJSONStorage, persist } from "zustand/middleware";

const mmkv = createMMKV({ id: "account" });
const resetListeners = new Set<() => void>();

/** Key-value storage that holds the data of one account at a time. */
export const accountStorage = {
  getItem: (key: string): string | null => mmkv.getString(key) ?? null,
  setItem: (key: string, value: string): void => mmkv.set(key, value),
  removeItem: (key: string): void => void mmkv.remove(key),
};

/** For account data held outside `accountStorage`, such as files. Returns a function that unsubscribes. */
export function subscribeToAccountReset(listener: () => void): () => void {
  resetListeners.add(listener);
  return () => resetListeners.delete(listener);
}

export function resetAccountData(): void {
  mmkv.clearAll();
  resetListeners.forEach(listener => listener());
}

/** Creates a zustand store that is persisted under `name` and returns to its initial state with the account. */
export function createAccountStore<State>(
  name: string,
  createState: StateCreator<State, [["zustand/persist", unknown]]>,
): UseBoundStore<StoreApi<State>> {
  const store = create<State>()(persist(createState, { name, storage: createJSONStorage(() => accountStorage) }));
  subscribeToAccountReset(() => store.setState(store.getInitialState(), true));
  return store;
}
