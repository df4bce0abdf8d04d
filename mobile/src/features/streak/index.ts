export { StreakScreen } from "./ui/StreakScreen";
