import { createMMKV } from "react-native-mmkv";
import type { StateStorage } from "zustand/middleware";
import type { Clock } from "@/shared/services";
import { TestStore } from "./testStore";

export function createDeviceTestStore(clock: Clock): TestStore {
  // A separate instance, because a store account outlives the app's sign-out.
  const mmkv = createMMKV({ id: "test-store" });
  const storage: StateStorage = {
    getItem: key => mmkv.getString(key) ?? null,
    setItem: (key, value) => mmkv.set(key, value),
    removeItem: key => mmkv.remove(key),
  };
  return new TestStore(storage, () => clock.getCurrentTime().getTime());
}
