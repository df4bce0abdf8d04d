export { ClipUploadProcessor } from "./ui/ClipUploadProcessor";
