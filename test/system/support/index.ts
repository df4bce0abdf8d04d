export * from "./fakeCheckerDishes";
export * from "./httpUser";
export * from "./serverProcess";
export * from "./testServers";
