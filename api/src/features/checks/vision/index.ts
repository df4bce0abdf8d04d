export { createVisionChecker } from "./visionChecker";
