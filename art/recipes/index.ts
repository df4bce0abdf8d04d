import { BREAKFAST_RECIPES } from "./breakfasts";
import { CURRY_RECIPES } from "./curries";
import { DUMPLING_AND_ROLL_RECIPES } from "./dumplingsAndRolls";
import { EGG_RECIPES } from "./eggs";
import { MEAT_RECIPES } from "./meats";
import { NOODLE_RECIPES } from "./noodles";
import type { Recipes } from "./recipe";
import { RICE_RECIPES } from "./rice";
import { SALAD_RECIPES } from "./salads";
import { SANDWICH_RECIPES } from "./sandwiches";
import { SEAFOOD_RECIPES } from "./seafood";
import { SOUP_RECIPES } from "./soups";
import { VEGETABLE_RECIPES } from "./vegetables";

export const RECIPES: Recipes = {
  ...BREAKFAST_RECIPES,
  ...CURRY_RECIPES,
  ...DUMPLING_AND_ROLL_RECIPES,
  ...EGG_RECIPES,
  ...MEAT_RECIPES,
  ...NOODLE_RECIPES,
  ...RICE_RECIPES,
  ...SALAD_RECIPES,
  ...SANDWICH_RECIPES,
  ...SEAFOOD_RECIPES,
  ...SOUP_RECIPES,
  ...VEGETABLE_RECIPES,
};
