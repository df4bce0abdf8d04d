import { readdirSync, readFileSync } from "node:fs";
import path from "node:path";
import { VideoSampleSink } from "mediabunny";
import sharp from "sharp";
import { afterAll, beforeAll, describe, expect, it } from "vitest";
import { uploadClip } from "../../../../test/clips";
import { createTestApi, createTestUser, planMeal } from "../../../../test/support";
import { remuxVideo } from "../../shared/video";
import { extractFrames } from "../../shared/video/extractFrames";
import { openVideoTrack } from "../../shared/video/videoTrack";

const ISO_6709_LOCATION_PATTERN = /[+-]\d{2}\.\d{3,}[+-]\d{3}\.\d{3,}/;

const videoDirectory = process.env.SAMPLE_MEDIA_DIR && path.join(process.env.SAMPLE_MEDIA_DIR, "videos");
const fileNames = videoDirectory ? readdirSync(videoDirectory).filter(name => !name.endsWith(".md")) : [];

const api = await createTestApi();
afterAll(api.closeApi);

async function getMeanLevels(data, width, height) {
  const { channels } = await sharp(data, { raw: { width, height, channels: data.length / width / height } }).stats();
  return channels.slice(0, 3).map(channel => channel.mean);
}

/** Derives the expected values from the original file's first and last decoded frames, at full size. */
async function readExpectedValues(file) {
  const track = await openVideoTrack(file);
  const sink = new VideoSampleSink(track);
  const [firstSample, lastSample] = await Promise.all([sink.getSample(0), sink.getSample(Infinity)]);
  const pixels = Buffer.alloc(firstSample.allocationSize({ format: "RGBA" }));
  await firstSample.copyTo(pixels, { format: "RGBA" });
  const expectedValues = {
    durationSeconds: lastSample.timestamp + lastSample.duration,
    aspectRatio: firstSample.displayWidth / firstSample.displayHeight,
    meanLevels: await getMeanLevels(pixels, firstSample.codedWidth, firstSample.codedHeight),
  };
  firstSample.close();
  lastSample.close();
  return expectedValues;
}

describe.skipIf(!videoDirectory)("real recordings (requires SAMPLE_MEDIA_DIR)", () => {
  it("finds at least one recording", () => {
    expect(fileNames).not.toHaveLength(0);
  });

  describe.each(fileNames)("%s", fileName => {
    let file, expected, storedVideo, frames;
    beforeAll(async () => {
      file = readFileSync(path.join(videoDirectory, fileName));
      expected = await readExpectedValues(file);
      storedVideo = await remuxVideo(file);
      frames = await extractFrames(storedVideo);
    });

    it("is accepted only if it lasts 2.5 to 3.5 s", async () => {
      const user = await createTestUser(api);

      const response = await uploadClip(api, user, (await planMeal(user)).id, { file });

      const isInRange = expected.durationSeconds >= 2.5 && expected.durationSeconds <= 3.5;
      expect(response.json()).toMatchObject(
        isInRange ? { clipId: expect.any(String) } : { code: "duration_out_of_range" },
      );
    });

    it("decodes to three distinct frames", () => {
      expect(new Set(frames.map(frame => frame.data.toString("base64"))).size).toBe(3);
    });

    it("decodes in its display orientation", () => {
      expect(frames[0].width / frames[0].height).toBeCloseTo(expected.aspectRatio);
    });

    it("keeps the mean color of the first frame within 4 levels", async () => {
      const meanLevels = await getMeanLevels(frames[0].data, frames[0].width, frames[0].height);

      const differences = meanLevels.map((level, channel) => Math.abs(level - expected.meanLevels[channel]));
      expect(Math.max(...differences)).toBeLessThanOrEqual(4);
    });

    it("is stored with one video track and no other", async () => {
      const tracks = await (await openVideoTrack(storedVideo)).input.getTracks();

      expect(tracks.map(track => track.type)).toEqual(["video"]);
    });

    it("is stored without a location", () => {
      expect(ISO_6709_LOCATION_PATTERN.test(storedVideo.toString("latin1"))).toBe(false);
    });
  });
});
