export { createDeviceTestStore } from "./deviceTestStore";
export { createLocalBilling } from "./localBilling";
export type { TestStore } from "./testStore";
export { TestStoreControls } from "./TestStoreControls";
export { TestStoreSheet } from "./TestStoreSheet";
