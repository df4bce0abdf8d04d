import type { Layer } from "../drawing";

/** The layers of each picture, bottom first, by dish id. A 16:10 crop keeps 200 px above and below the center. */
export type Recipes = Record<string, Layer[]>;
