export { users, type UserRow } from "./models";
export { registerUserRoutes } from "./router";
export { serializeSettings, serializeUser } from "./serializers";
