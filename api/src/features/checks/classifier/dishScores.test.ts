import { describe, expect, it } from "vitest";
import { computeFoodProbability, createDishProfile, scoreDish } from "./dishScores";

const labels = ["ramen", "udon", "pizza", "empty-plate", "raw-produce", "no-food-rooms"].map(name => ({
  name,
  photoCount: 400,
}));
const ramen = { id: "ramen", name: "Ramen", labels: ["ramen"], similarLabels: ["udon"] };

function scoreRamen(probabilities: number[], modelLabels = labels) {
  return scoreDish(
    createDishProfile(ramen, modelLabels),
    probabilities,
    computeFoodProbability(probabilities, modelLabels),
  ).score;
}

describe("computeFoodProbability", () => {
  it("excludes empty plates, raw produce and no-food labels", () => {
    expect(computeFoodProbability([0.1, 0.1, 0.2, 0.2, 0.2, 0.2], labels)).toBeCloseTo(0.4);
  });
});

describe("createDishProfile", () => {
  it("throws for a label that the model does not output", () => {
    expect(() => createDishProfile({ ...ramen, similarLabels: ["soba"] }, labels)).toThrow('label "soba"');
  });

  it("sets a positive scoreOffset for a dish with few training photos", () => {
    expect(createDishProfile(ramen, labels.with(0, { name: "ramen", photoCount: 40 })).scoreOffset).toBeGreaterThan(0);
  });

  it("sets scoreOffset to 0 for a dish with many training photos", () => {
    expect(createDishProfile(ramen, labels.with(0, { name: "ramen", photoCount: 2000 })).scoreOffset).toBe(0);
  });
});

describe("scoreDish", () => {
  it("scores the dish's own label above a similar label", () => {
    expect(scoreRamen([0.8, 0.1, 0.1, 0, 0, 0])).toBeGreaterThan(scoreRamen([0.1, 0.8, 0.1, 0, 0, 0]));
  });

  it("scores a similar label above an unrelated label", () => {
    expect(scoreRamen([0.1, 0.8, 0.1, 0, 0, 0])).toBeGreaterThan(scoreRamen([0.1, 0.1, 0.8, 0, 0, 0]));
  });

  it("scores an unrelated dish above a no-food label", () => {
    expect(scoreRamen([0.1, 0.1, 0.8, 0, 0, 0])).toBeGreaterThan(scoreRamen([0.1, 0.1, 0, 0, 0, 0.8]));
  });

  it("raises the score of a dish with fewer training photos", () => {
    const probabilities = [0.1, 0.1, 0.8, 0, 0, 0];
    const labelsWithFewPhotos = labels.with(0, { name: "ramen", photoCount: 40 });
    expect(scoreRamen(probabilities, labelsWithFewPhotos)).toBeGreaterThan(scoreRamen(probabilities));
  });
});
