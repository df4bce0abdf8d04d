export { CaptureScreen } from "./ui/CaptureScreen";
