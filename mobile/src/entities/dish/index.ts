export { useDish, useDishesQuery, useDishImagePrefetch } from "./model/dishQueries";
export { DishImage } from "./ui/DishImage";
