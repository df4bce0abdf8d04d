import sharp from "sharp";
import { describe, expect, it } from "vitest";
import { encodeClip } from "../../../../test/fakes/clipEncoder";
import { extractFrames } from "./extractFrames";

const GRAY_LEVELS_PER_FRAME = 8;

function createPlainImage(background, width = 64, height = 64) {
  return sharp({ create: { width, height, channels: 3, background } });
}

// Encodes a frame's index as its gray level.
function renderIndexedFrame(frameIndex) {
  const level = frameIndex * GRAY_LEVELS_PER_FRAME;
  return createPlainImage({ r: level, g: level, b: level });
}

function readFrameIndex(frame) {
  return Math.round(frame.data[0] / GRAY_LEVELS_PER_FRAME);
}

describe("extractFrames", () => {
  it("selects keyframes when the video has three", async () => {
    const clip = await encodeClip({ renderFrame: renderIndexedFrame, keyframeIntervalSeconds: 1.25 });

    expect((await extractFrames(clip)).map(readFrameIndex)).toEqual([0, 13, 25]);
  });

  it("selects evenly spaced frames when the video has one keyframe", async () => {
    const clip = await encodeClip({ renderFrame: renderIndexedFrame, keyframeIntervalSeconds: 10 });

    expect((await extractFrames(clip)).map(readFrameIndex)).toEqual([0, 10, 20]);
  });

  it("selects evenly spaced keyframes when the video has many", async () => {
    const clip = await encodeClip({ renderFrame: renderIndexedFrame, keyframeIntervalSeconds: 0.5 });

    expect((await extractFrames(clip)).map(readFrameIndex)).toEqual([0, 10, 20]);
  });

  it("scales the short side to 256 pixels and keeps the aspect ratio", async () => {
    const [frame] = await extractFrames(await encodeClip({ width: 720, height: 1280, framesPerSecond: 1 }));

    expect([frame.width, frame.height, frame.data.length]).toEqual([256, 455, 256 * 455 * 3]);
  });

  it.each([0, 90, 180, 270])("applies rotation metadata of %i degrees", async rotation => {
    const image = await createPlainImage("white", 32, 32)
      .extend({ right: 32, bottom: 96, background: "black" })
      .png()
      .toBuffer();

    const [frame] = await extractFrames(await encodeClip({ image, width: 64, height: 128, rotation }));

    const isTopLeftWhite = frame.data[0] > 200;
    expect([frame.width, frame.height, isTopLeftWhite]).toEqual([64, 128, true]);
  });

  it.each(["avc", "hevc", "vp9"])("preserves the color of %s video within 3 levels", async codec => {
    const expectedLevels = [200, 60, 30];
    const image = await createPlainImage(`rgb(${expectedLevels})`).png().toBuffer();

    const [frame] = await extractFrames(await encodeClip({ image, codec, framesPerSecond: 1 }));

    const differences = expectedLevels.map((level, channel) => Math.abs(frame.data[channel] - level));
    expect(Math.max(...differences)).toBeLessThanOrEqual(3);
  });
});
