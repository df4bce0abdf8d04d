import sharp from "sharp";
import { afterEach, beforeEach, describe, expect, it } from "vitest";
import { startFakeChatServer, type FakeChatServer } from "../../../../../test/fakes/fakeChatServer";
import { createUniformFrame } from "../../../../../test/fakes/frames";
import { createVisionChecker } from "./visionChecker";

const frames = Array(3).fill(createUniformFrame([200, 120, 50], 64, 48));
let server: FakeChatServer;

function setAssessment(overrides: object) {
  server.setReply(JSON.stringify({ scene: "meal", visibleDish: "pizza", matchProbability: 0.9, ...overrides }));
}

function checkRamen(timeoutMs?: number) {
  const checker = createVisionChecker({ baseUrl: server.baseUrl, model: "test-model", timeoutMs });
  return checker.checkMeal({ frames, dish: { id: "ramen", name: "Ramen" }, referenceEmbeddings: [] });
}

function getUserMessageParts() {
  return server.requests[0]!.messages[1]!.content as { text?: string; image_url?: { url: string } }[];
}

beforeEach(async () => {
  server = await startFakeChatServer();
  setAssessment({});
});

afterEach(() => server.closeServer());

describe("vision checker request", () => {
  it("has the configured model, a token limit and a JSON schema", async () => {
    await checkRamen();
    expect(server.requests).toMatchObject([
      { model: "test-model", max_tokens: 200, response_format: { type: "json_schema" } },
    ]);
  });

  it("names the planned dish", async () => {
    await checkRamen();
    expect(getUserMessageParts()[0]!.text).toBe("Planned dish: Ramen");
  });

  it("has each frame as a JPEG data URL", async () => {
    await checkRamen();
    const images = getUserMessageParts()
      .slice(1)
      .map(part => Buffer.from(part.image_url!.url.replace("data:image/jpeg;base64,", ""), "base64"));
    const metadata = await Promise.all(images.map(image => sharp(image).metadata()));
    expect(metadata).toMatchObject(Array(3).fill({ format: "jpeg", width: 64, height: 48 }));
  });
});

describe("vision checker response", () => {
  it.each([
    [{ matchProbability: 0.7 }, { verdict: "match", confidence: 0.7, embedding: null }],
    [{ matchProbability: 0.69 }, { verdict: "unclear", reasonCode: "low_confidence" }],
    [{ matchProbability: 0.1 }, { verdict: "no_match", reason: expect.stringContaining("more like pizza") }],
    [{ scene: "empty_plate" }, { verdict: "no_match", reasonCode: "empty_plate", confidence: 0 }],
    [{ scene: "too_dark" }, { verdict: "unclear", reasonCode: "too_dark" }],
  ])("maps %j to a check result", async (assessment, expectedResult) => {
    setAssessment(assessment);
    expect(await checkRamen()).toMatchObject(expectedResult);
  });

  it.each([null, ""])("throws for content %j", async content => {
    server.setReply(content);
    await expect(checkRamen()).rejects.toThrow("empty content");
  });

  it("throws for content that is not JSON", async () => {
    server.setReply("It is ramen.");
    await expect(checkRamen()).rejects.toThrow("JSON");
  });

  it("throws for a probability above 1", async () => {
    setAssessment({ matchProbability: 90 });
    await expect(checkRamen()).rejects.toThrow("matchProbability");
  });

  it("throws for status 500 without retrying", async () => {
    server.setStatus(500);
    await expect(checkRamen()).rejects.toMatchObject({ status: 500 });
    expect(server.requests).toHaveLength(1);
  });

  it("throws after timeoutMs", async () => {
    server.suspendResponses();
    await expect(checkRamen(50)).rejects.toThrow("timed out");
  });
});
