export { dishes, mealSlot } from "./models";
export { getDishPhotoUrl } from "./photos";
export { registerDishRoutes } from "./router";
export { seedDishes } from "./seedDishes";
