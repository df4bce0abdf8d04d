export { purgeDeletedAccounts } from "./deletion";
export { registerPrivacyRoutes } from "./router";
