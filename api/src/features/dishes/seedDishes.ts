import { readFile } from "node:fs/promises";
import path from "node:path";
import { dishSchema } from "@triplate/contract";
import { sql } from "drizzle-orm";
import { z } from "zod";
import { acquireAdvisoryLock, type Database } from "../../shared/database";
import { CATALOG_DIRECTORY } from "../../shared/paths";
import { dishes, type DishRow } from "./models";
import { findPhotoFile, hashContent } from "./photos";

const catalogSchema = z.array(dishSchema.omit({ photoUrl: true, active: true }));

async function readCatalog(dishPhotoDirectory: string | undefined): Promise<DishRow[]> {
  const catalog = catalogSchema.parse(JSON.parse(await readFile(path.join(CATALOG_DIRECTORY, "dishes.json"), "utf8")));
  return Promise.all(
    catalog.map(async dish => {
      const photoFile = findPhotoFile(dish.id, dishPhotoDirectory);
      if (!photoFile) throw new Error(`dish ${dish.id} has no file in catalog/pictures or DISH_PHOTO_DIR`);
      return { ...dish, photoVersion: hashContent(await readFile(photoFile)), active: true };
    }),
  );
}

/** Makes the table match the catalog file. Dishes that the file no longer lists become inactive. */
export async function seedDishes(database: Database, dishPhotoDirectory?: string): Promise<void> {
  const catalog = await readCatalog(dishPhotoDirectory);
  await database.transaction(async transaction => {
    await acquireAdvisoryLock(transaction, "catalog");
    await transaction.update(dishes).set({ active: false });
    await transaction
      .insert(dishes)
      .values(catalog)
      .onConflictDoUpdate({
        target: dishes.id,
        set: {
          name: sql`excluded.name`,
          mealTypes: sql`excluded.meal_types`,
          tags: sql`excluded.tags`,
          kcal: sql`excluded.kcal`,
          proteinG: sql`excluded.protein_g`,
          carbsG: sql`excluded.carbs_g`,
          fatG: sql`excluded.fat_g`,
          photoVersion: sql`excluded.photo_version`,
          active: true,
        },
      });
  });
}
