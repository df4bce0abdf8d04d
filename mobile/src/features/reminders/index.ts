export { useReminders } from "./model/useReminders";
