import { describe, expect, it } from "vitest";
import { encodeClip } from "../../../../test/fakes/clipEncoder";
import { probeVideo, VideoLimitError } from "./probeVideo";

describe("probeVideo", () => {
  it("reads the duration from the video track", async () => {
    const clip = await encodeClip({ durationMs: 2800, hasAudio: true });

    expect(await probeVideo(clip)).toEqual({ durationMs: 2800 });
  });

  it("accepts a width of 4096 pixels", async () => {
    const clip = await encodeClip({ width: 4096, height: 64, framesPerSecond: 1 });

    expect(await probeVideo(clip)).toEqual({ durationMs: 3000 });
  });

  it("throws VideoLimitError for a side over 4096 pixels", async () => {
    const clip = await encodeClip({ width: 64, height: 4098, framesPerSecond: 1 });

    await expect(probeVideo(clip)).rejects.toThrow(VideoLimitError);
  });

  it("accepts 3.5 s at 240 frames per second", async () => {
    const clip = await encodeClip({ width: 32, height: 32, durationMs: 3500, framesPerSecond: 240 });

    expect(await probeVideo(clip)).toEqual({ durationMs: 3500 });
  });

  it("throws VideoLimitError for more than 900 frames", async () => {
    const clip = await encodeClip({ width: 32, height: 32, framesPerSecond: 301 });

    await expect(probeVideo(clip)).rejects.toThrow(VideoLimitError);
  });

  it("throws when the last byte of the last packet is missing", async () => {
    const clip = await encodeClip();

    await expect(probeVideo(clip.subarray(0, -1))).rejects.toThrow("truncated");
  });

  it("throws when a valid container holds zeroed packets", async () => {
    const clip = await encodeClip();
    clip.fill(0, clip.indexOf("mdat") + "mdat".length);

    await expect(probeVideo(clip)).rejects.toThrow("no keyframe");
  });
});
