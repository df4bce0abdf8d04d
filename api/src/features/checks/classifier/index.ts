export { createClassifierChecker } from "./classifierChecker";
