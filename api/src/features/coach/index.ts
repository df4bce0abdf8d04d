export type { Coach } from "./coach";
export { createCoach } from "./createCoach";
export { coachMessages, messageReports } from "./models";
export { registerCoachRoutes } from "./router";
export { serializeCoachMessage, serializeMessageReport } from "./serializers";
export { listOpenReports } from "./reports";
