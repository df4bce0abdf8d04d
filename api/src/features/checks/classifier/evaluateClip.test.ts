import { checkResultSchema, MIN_PASSING_CONFIDENCE } from "@triplate/contract";
import * as fc from "fast-check";
import { describe, expect, it } from "vitest";
import type { ClipEmbedding } from "../mealChecker";
import type { ClipAnalysis } from "./clipAnalyzer";
import { evaluateClip } from "./evaluateClip";
import type { Calibration } from "./modelFiles";

const oatmeal = { id: "oatmeal", name: "Oatmeal", labels: ["oatmeal"], similarLabels: [] };
const pizza = { id: "pizza", name: "Pizza", labels: ["pizza"], similarLabels: [] };
const defaultCalibration: Calibration = {
  modelId: "current",
  scoreThreshold: 0,
  scoreThresholdOverrides: {},
  scoreSlope: 1.5,
  similarityThresholds: [0.4, 0.6],
  similaritySlope: 10,
};

function createEmbedding(similarity: number, modelId = "current"): ClipEmbedding {
  return { modelId, vector: [similarity, Math.sqrt(1 - similarity ** 2)] };
}

interface Scenario extends Partial<ClipAnalysis> {
  score?: number;
  pizzaProbability?: number;
  references?: ClipEmbedding[];
  calibration?: Calibration;
}

function evaluateOatmeal({
  score = -2,
  pizzaProbability = 0.1,
  references = [],
  calibration = defaultCalibration,
  ...overrides
}: Scenario) {
  const analysis: ClipAnalysis = {
    defect: null,
    foodProbability: 0.99,
    emptyPlateProbability: 0,
    embedding: createEmbedding(1),
    scoresByDishId: new Map([
      ["oatmeal", { dish: oatmeal, probability: 0.01, score }],
      ["pizza", { dish: pizza, probability: pizzaProbability, score: 1 }],
    ]),
    ...overrides,
  };
  return evaluateClip(analysis, { dish: oatmeal, referenceEmbeddings: references }, calibration);
}

const scoreArbitrary = fc.double({ min: -50, max: 50, noNaN: true });

describe("evaluateClip", () => {
  it("maps the score threshold to the passing confidence", () => {
    expect(evaluateOatmeal({ score: 0 }).confidence).toBeCloseTo(MIN_PASSING_CONFIDENCE);
  });

  it("matches a dish above the threshold even if another is more probable", () => {
    expect(evaluateOatmeal({ score: 0.5, pizzaProbability: 0.8 }).verdict).toBe("match");
  });

  it("applies a dish's threshold override", () => {
    const calibration = { ...defaultCalibration, scoreThresholdOverrides: { oatmeal: 1 } };
    expect(evaluateOatmeal({ score: 0.5, calibration }).verdict).toBe("unclear");
  });

  it("matches a blurred clip whose score passes", () => {
    expect(evaluateOatmeal({ score: 2, defect: "too_blurred" }).verdict).toBe("match");
  });

  it.each<[string, string, Scenario]>([
    ["too_dark", "unclear", { defect: "too_dark", score: 2 }],
    ["too_blurred", "unclear", { defect: "too_blurred" }],
    ["no_food", "no_match", { foodProbability: 0.1, score: 2 }],
    ["empty_plate", "no_match", { foodProbability: 0.1, emptyPlateProbability: 0.8 }],
    ["different_dish", "no_match", { pizzaProbability: 0.8 }],
    ["low_confidence", "unclear", {}],
  ])("returns reason %s with verdict %s for %j", (reasonCode, verdict, scenario) => {
    expect(evaluateOatmeal(scenario)).toMatchObject({ reasonCode, verdict });
  });

  it("names the more probable dish in the reason", () => {
    expect(evaluateOatmeal({ pizzaProbability: 0.8 }).reason).toContain("more like Pizza");
  });

  it("returns a valid result whose verdict agrees with its confidence", () => {
    const property = fc.property(scoreArbitrary, score => {
      const { verdict, confidence } = checkResultSchema.parse(evaluateOatmeal({ score }));
      expect(verdict === "match").toBe(confidence >= MIN_PASSING_CONFIDENCE);
    });
    fc.assert(property, { seed: 1 });
  });
});

describe("evaluateClip with reference embeddings", () => {
  it("matches a low-scoring clip that is similar to a reference", () => {
    expect(evaluateOatmeal({ references: [createEmbedding(0.5)] }).verdict).toBe("match");
  });

  it("requires a higher similarity when there are more references", () => {
    expect(evaluateOatmeal({ references: [createEmbedding(0.5), createEmbedding(0)] }).verdict).toBe("unclear");
  });

  it("ignores references beyond the calibrated count", () => {
    const references = [createEmbedding(0), createEmbedding(0), createEmbedding(1)];
    expect(evaluateOatmeal({ references }).verdict).toBe("unclear");
  });

  it("ignores references with another modelId", () => {
    expect(evaluateOatmeal({ references: [createEmbedding(1, "previous")] }).verdict).toBe("unclear");
  });

  it("ignores references when the clip shows no food", () => {
    expect(evaluateOatmeal({ foodProbability: 0.1, references: [createEmbedding(1)] }).verdict).toBe("no_match");
  });

  it("never lowers confidence", () => {
    const property = fc.property(scoreArbitrary, fc.double({ min: -1, max: 1, noNaN: true }), (score, similarity) => {
      const { confidence } = evaluateOatmeal({ score, references: [createEmbedding(similarity)] });
      expect(confidence).toBeGreaterThanOrEqual(evaluateOatmeal({ score }).confidence);
    });
    fc.assert(property, { seed: 1 });
  });
});
