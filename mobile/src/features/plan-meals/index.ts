export { CatalogScreen } from "./ui/CatalogScreen";
export { PlanScreen } from "./ui/PlanScreen";
