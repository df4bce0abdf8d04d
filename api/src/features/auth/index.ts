export type { AuthenticatedUser } from "./authentication";
export { createIdentityKeySets, type IdentityKeySets } from "./idTokens";
export { identities } from "./models";
export { registerAuthRoutes } from "./router";
