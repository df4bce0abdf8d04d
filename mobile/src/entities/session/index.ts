export { completeOnboarding, expireSession, useSessionStore } from "./model/sessionStore";
export { useSessionActions } from "./model/useSessionActions";
