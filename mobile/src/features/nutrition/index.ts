export { NutritionScreen } from "./ui/NutritionScreen";
