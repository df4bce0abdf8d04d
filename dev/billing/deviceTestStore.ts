import { createMMKV } from "react-native-mmkv";
import { createLocalBilling } from "./localBilling";
import { TestStore } from "./testStore";

// A separate instance, because a store account outlives the app's sign-out.
const mmkv = createMMKV({ id: "test-store" });

export const testStore = new TestStore({
  getItem: key => mmkv.getString(key) ?? null,
  setItem: (key, value) => mmkv.set(key, value),
  removeItem: key => mmkv.remove(key),
});

export const billing = createLocalBilling(testStore);
