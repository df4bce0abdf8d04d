export * from "./apiUser";
export * from "./appPage";
export * from "./devBackend";
export * from "./e2eEnvironment";
