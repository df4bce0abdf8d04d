export type { AppServices } from "./appServices";
export { systemClock, type Clock } from "./clock";
export { ServicesContext, useServices } from "./servicesContext";
export { useCurrentTime } from "./useCurrentTime";
