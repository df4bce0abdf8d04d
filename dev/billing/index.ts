export { billing } from "./deviceTestStore";
export { TestStoreControls } from "./TestStoreControls";
export { TestStoreSheet } from "./TestStoreSheet";
