export { CoachScreen } from "./ui/CoachScreen";
