import { BufferSource, Input, MP4 } from "mediabunny";
import sharp from "sharp";
import { afterAll, describe, expect, it, vi } from "vitest";
import { createFailedMeal, createTestApiWithWorker, openReview } from "../../../../test/clips";
import { encodeClip } from "../../../../test/fakes/clipEncoder";
import { createTestUser, REVIEWER_EMAIL } from "../../../../test/support";

const LOCATION = "+48.8577+002.2950/";

const api = await createTestApiWithWorker();
afterAll(api.closeApi);

const owner = await createTestUser(api);
const reviewer = await createTestUser(api, { email: REVIEWER_EMAIL });
const file = await encodeClip({
  codec: "hevc",
  width: 360,
  height: 640,
  rotation: 90,
  framesPerSecond: 2,
  hasAudio: true,
  location: LOCATION,
});
const privateMeal = await createFailedMeal(api, owner, { file });
const reviewedMeal = await createFailedMeal(api, owner, { file, slot: "dinner" });
await openReview(owner, reviewedMeal);
await vi.waitUntil(async () => (await fetchMedia(owner, reviewedMeal, "frames/2")).statusCode === 200, 30_000);

async function fetchMedia(user, meal, mediaPath, headers = {}) {
  return api.app.inject({
    url: `/clips/${meal.latestClip.id}/${mediaPath}`,
    headers: { ...(await user.getAuthHeaders()), ...headers },
  });
}

describe("GET /clips/:id/video", () => {
  it("serves only the video track", async () => {
    const { rawPayload } = await fetchMedia(owner, privateMeal, "video");

    const tracks = await new Input({ source: new BufferSource(rawPayload), formats: [MP4] }).getTracks();
    expect(tracks.map(track => track.type)).toEqual(["video"]);
  });

  it("omits the location tag of the upload", async () => {
    const { rawPayload } = await fetchMedia(owner, privateMeal, "video");

    expect([file.includes(LOCATION), rawPayload.includes(LOCATION)]).toEqual([true, false]);
  });

  it("returns 206 with the requested byte range", async () => {
    const { rawPayload: video } = await fetchMedia(owner, privateMeal, "video");

    const response = await fetchMedia(owner, privateMeal, "video", { range: "bytes=4-7" });

    expect(response).toMatchObject({
      statusCode: 206,
      headers: { "content-range": `bytes 4-7/${video.length}`, "content-type": "video/mp4" },
      body: "ftyp",
    });
  });

  it("returns 416 for a range after the end", async () => {
    expect((await fetchMedia(owner, privateMeal, "video", { range: "bytes=99999999-" })).statusCode).toBe(416);
  });

  it("ignores a malformed Range header", async () => {
    expect((await fetchMedia(owner, privateMeal, "video", { range: "malformed" })).statusCode).toBe(200);
  });
});

describe("images of a rotated HEVC clip", () => {
  it.each([
    ["thumbnail", 256, 455],
    ["frames/0", 360, 640],
  ])("serves %s as a portrait JPEG", async (mediaPath, width, height) => {
    const { rawPayload } = await fetchMedia(owner, reviewedMeal, mediaPath);

    expect(await sharp(rawPayload).metadata()).toMatchObject({ format: "jpeg", width, height });
  });

  it("serves the thumbnail of a clip that has no review", async () => {
    expect((await fetchMedia(owner, privateMeal, "thumbnail")).statusCode).toBe(200);
  });

  it("returns 400 for a frame index out of range", async () => {
    expect((await fetchMedia(owner, reviewedMeal, "frames/3")).statusCode).toBe(400);
  });
});

describe.each(["video", "thumbnail", "frames/0"])("access to /clips/:id/%s", mediaPath => {
  it("returns 404 to another user", async () => {
    expect((await fetchMedia(await createTestUser(api), reviewedMeal, mediaPath)).statusCode).toBe(404);
  });

  it("returns 404 to a reviewer for a clip that has no review", async () => {
    expect((await fetchMedia(reviewer, privateMeal, mediaPath)).statusCode).toBe(404);
  });

  it("returns 200 to a reviewer for a clip that has a review", async () => {
    expect((await fetchMedia(reviewer, reviewedMeal, mediaPath)).statusCode).toBe(200);
  });
});
