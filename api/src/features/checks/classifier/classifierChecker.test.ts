import { cp, mkdtemp, readdir, readFile, rm, stat, writeFile } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";
import { describe, expect, it, onTestFinished } from "vitest";
import { encodeClip } from "../../../../../test/fakes/clipEncoder";
import { createCheckerboardFrame, createUniformFrame } from "../../../../../test/fakes/frames";
import { CATALOG_DIRECTORY as catalogDirectory, MODELS_DIRECTORY as modelsDirectory } from "../../../shared/paths";
import { extractFrames } from "../../../shared/video/extractFrames";
import type { Frame } from "../../../shared/video/frame";
import { createClassifierChecker } from "./classifierChecker";
import { CALIBRATION_FILE_NAME, MODEL_FILE_NAME } from "./modelFiles";

const checker = await createClassifierChecker({ modelsDirectory, catalogDirectory });
const blackFrame = createUniformFrame([0, 0, 0]);

function checkFrames(frames: Frame[], dishId = "pizza") {
  return checker.checkMeal({ frames, dish: { id: dishId, name: dishId }, referenceEmbeddings: [] });
}

async function createClipFrames(imagePath: string) {
  return extractFrames(await encodeClip({ image: imagePath, framesPerSecond: 1 }));
}

async function copyDirectoryWithPatch(directory: string, fileName: string, patch: object) {
  const copyDirectory = await mkdtemp(path.join(tmpdir(), "triplate-classifier-"));
  onTestFinished(() => rm(copyDirectory, { recursive: true }));
  await cp(directory, copyDirectory, { recursive: true });
  const content = JSON.parse(await readFile(path.join(directory, fileName), "utf8"));
  await writeFile(path.join(copyDirectory, fileName), JSON.stringify({ ...content, ...patch }));
  return copyDirectory;
}

describe("createClassifierChecker", () => {
  it("rejects a calibration of another model", async () => {
    const patchedDirectory = await copyDirectoryWithPatch(modelsDirectory, CALIBRATION_FILE_NAME, { modelId: "stale" });
    await expect(createClassifierChecker({ modelsDirectory: patchedDirectory, catalogDirectory })).rejects.toThrow(
      "modelId stale",
    );
  });

  it("rejects a catalog dish without labels", async () => {
    const patchedDirectory = await copyDirectoryWithPatch(catalogDirectory, "dish-labels.json", { pizza: undefined });
    await expect(createClassifierChecker({ modelsDirectory, catalogDirectory: patchedDirectory })).rejects.toThrow(
      'dish id "pizza"',
    );
  });
});

describe("the bundled model on generated frames", () => {
  it("is at most 15 MB", async () => {
    expect((await stat(path.join(modelsDirectory, MODEL_FILE_NAME))).size).toBeLessThanOrEqual(15_000_000);
  });

  it("returns too_dark for black frames", async () => {
    expect(await checkFrames(Array(3).fill(blackFrame))).toMatchObject({ reasonCode: "too_dark", confidence: 0 });
  });

  it.each([
    [255, 255, 255],
    [200, 120, 50],
    [200, 40, 30],
  ])("returns no_match for the uniform color %i, %i, %i", async (...rgb) => {
    expect((await checkFrames(Array(3).fill(createUniformFrame(rgb)), "tomato-soup")).verdict).toBe("no_match");
  });

  it("returns no_food for a checkerboard between two black frames", async () => {
    expect((await checkFrames([blackFrame, await createCheckerboardFrame(), blackFrame])).reasonCode).toBe("no_food");
  });

  it("accepts frames smaller than the model's input", async () => {
    expect((await checkFrames(Array(3).fill(createUniformFrame([90, 90, 90], 2, 2)))).verdict).toBe("no_match");
  });

  it("returns no_food for the dish's catalog picture", async () => {
    const frames = await createClipFrames(path.join(catalogDirectory, "pictures/pizza.webp"));
    expect((await checkFrames(frames)).reasonCode).toBe("no_food");
  });

  it("returns an embedding of unit length", async () => {
    const { embedding } = await checkFrames(Array(3).fill(await createCheckerboardFrame()));
    expect(Math.hypot(...embedding!.vector)).toBeCloseTo(1);
  });

  it("throws for fewer than three frames", async () => {
    await expect(checkFrames([blackFrame, blackFrame])).rejects.toThrow("got 2");
  });

  it("throws for an unknown dish id", async () => {
    await expect(checkFrames(Array(3).fill(blackFrame), "unknown")).rejects.toThrow('dish.id "unknown"');
  });
});

describe.skipIf(!process.env.SAMPLE_MEDIA_DIR)("the bundled model on photos (requires SAMPLE_MEDIA_DIR)", () => {
  async function loadFirstPhotoFrames(relativeDirectory: string) {
    const directory = path.join(process.env.SAMPLE_MEDIA_DIR!, "photos", relativeDirectory);
    return createClipFrames(path.join(directory, (await readdir(directory)).sort()[0]!));
  }

  it.each([
    ["dishes/pizza", "pizza", "matched"],
    ["negatives/rooms", "pizza", "no_food"],
    ["negatives/plates-clean", "pizza", "empty_plate"],
  ])("checks %s against %s as %s", async (relativeDirectory, dishId, expectedReasonCode) => {
    const frames = await loadFirstPhotoFrames(relativeDirectory);
    expect((await checkFrames(frames, dishId)).reasonCode).toBe(expectedReasonCode);
  });

  it("does not match an unrelated dish", async () => {
    expect((await checkFrames(await loadFirstPhotoFrames("dishes/pizza"), "miso-soup")).verdict).not.toBe("match");
  });

  it("matches when only the last frame is usable", async () => {
    const [frame] = await loadFirstPhotoFrames("dishes/pizza");
    expect((await checkFrames([blackFrame, blackFrame, frame!])).verdict).toBe("match");
  });
});
