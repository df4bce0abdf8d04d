export { CheckResultScreen } from "./ui/CheckResultScreen";
