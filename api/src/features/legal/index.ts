export { registerLegalRoutes } from "./router";
