import { readdirSync, readFileSync } from "node:fs";
import path from "node:path";
import { describe, expect, it } from "vitest";
import dishes from "./dishes.json";

const FNDDS_COLUMNS = [
  { nutrient: "kcal", columnIndex: 3 },
  { nutrient: "proteinG", columnIndex: 4 },
  { nutrient: "carbsG", columnIndex: 5 },
  { nutrient: "fatG", columnIndex: 6 },
] as const;

function readAmountsPer100Grams(sampleDirectory: string, columnIndex: number) {
  const table = readFileSync(path.join(sampleDirectory, "nutrition/fndds-foods.tsv"), "utf8");
  const rows = table.split("\n").map(line => line.split("\t"));
  return new Map(rows.map(row => [row[0], Number(row[columnIndex])]));
}

describe("dishes.json", () => {
  it("has unique ids", () => {
    expect(new Set(dishes.map(dish => dish.id)).size).toBe(dishes.length);
  });

  it("has at least 120 dishes", () => {
    expect(dishes.length).toBeGreaterThanOrEqual(120);
  });

  it.for(["breakfast", "lunch", "dinner"])("has at least 25 dishes of meal type %s", mealType => {
    expect(dishes.filter(dish => dish.mealTypes.includes(mealType)).length).toBeGreaterThanOrEqual(25);
  });

  it("has exactly one picture file per dish", () => {
    const fileNames = readdirSync(path.join(import.meta.dirname, "pictures"));

    expect(fileNames.sort()).toEqual(dishes.map(dish => `${dish.id}.webp`).sort());
  });

  it.for(FNDDS_COLUMNS)(
    "stores $nutrient as the rounded sum of the FNDDS rows",
    ({ nutrient, columnIndex }, { skip }) => {
      const sampleDirectory = process.env.SAMPLE_MEDIA_DIR;
      if (!sampleDirectory) return skip("SAMPLE_MEDIA_DIR is not set");
      const amounts = readAmountsPer100Grams(sampleDirectory, columnIndex);

      for (const dish of dishes) {
        const expected = dish.ingredients.reduce(
          (sum, { foodCode, grams }) => sum + (amounts.get(foodCode)! * grams) / 100,
          0,
        );
        expect(dish[nutrient], dish.id).toBe(Math.round(expected));
      }
    },
  );
});
