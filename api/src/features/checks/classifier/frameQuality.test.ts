import { describe, expect, it } from "vitest";
import { createCheckerboardFrame, createUniformFrame } from "../../../../../test/fakes/frames";
import { selectBestFrames } from "./frameQuality";

const frames = {
  sharp: await createCheckerboardFrame(),
  dim: await createCheckerboardFrame({ brightness: 60 }),
  dark: await createCheckerboardFrame({ brightness: 15 }),
  blurred: await createCheckerboardFrame({ blurSigma: 14 }),
  uniform: createUniformFrame([180, 170, 160]),
};

describe("selectBestFrames", () => {
  it.each([
    ["sharp", null],
    ["dim", null],
    ["uniform", null],
    ["dark", "too_dark"],
    ["blurred", "too_blurred"],
  ] as const)("gives a %s frame the defect %s", async (name, expectedDefect) => {
    expect((await selectBestFrames([frames[name]])).defect).toBe(expectedDefect);
  });

  it("drops defective frames when one frame has no defect", async () => {
    const candidates = [frames.dark, frames.sharp, frames.blurred];
    const selection = await selectBestFrames(candidates);
    expect(selection.frames.map(frame => candidates.indexOf(frame))).toEqual([1]);
  });

  it("prefers blurred frames to dark frames", async () => {
    const candidates = [frames.dark, frames.dark, frames.blurred];
    const selection = await selectBestFrames(candidates);
    expect(selection.frames.map(frame => candidates.indexOf(frame))).toEqual([2]);
  });
});
