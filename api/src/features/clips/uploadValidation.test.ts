import { readdir } from "node:fs/promises";
import { MAX_CLIP_BYTES } from "@triplate/contract";
import sharp from "sharp";
import { afterAll, beforeAll, describe, expect, it } from "vitest";
import { createClipForm, createUniqueClip, fetchMeal, uploadClip } from "../../../../test/clips";
import { encodeAudioOnlyFile, encodeClip, padClip } from "../../../../test/fakes/clipEncoder";
import { createTestApi, createTestUser, planMeal, TEST_TIME } from "../../../../test/support";

const api = await createTestApi();
afterAll(api.closeApi);

async function uploadForNewMeal(options) {
  const user = await createTestUser(api);
  const meal = await planMeal(user);
  return { user, meal, response: await uploadClip(api, user, meal.id, options) };
}

function createJpeg() {
  return sharp({ create: { width: 64, height: 64, channels: 3, background: "red" } })
    .jpeg()
    .toBuffer();
}

describe.each([
  ["an empty file", 415, "undecodable_video", () => Buffer.alloc(0)],
  ["a JPEG named .mp4", 415, "undecodable_video", createJpeg],
  ["an audio-only file", 415, "undecodable_video", encodeAudioOnlyFile],
  ["a file truncated in its media data", 415, "undecodable_video", async () => (await encodeClip()).subarray(0, -20)],
  ["a file truncated in its index", 415, "undecodable_video", () => createUniqueClip().subarray(0, 200)],
  ["a 2.4 s track declared as 3 s", 422, "duration_out_of_range", () => encodeClip({ durationMs: 2400 })],
  ["a 3.6 s track declared as 3 s", 422, "duration_out_of_range", () => encodeClip({ durationMs: 3600 })],
  ["a width over the limit", 422, "video_limit_exceeded", () => encodeClip({ width: 4098, height: 16 })],
  ["MAX_CLIP_BYTES + 1 bytes", 413, "payload_too_large", () => padClip(createUniqueClip(), MAX_CLIP_BYTES + 1)],
])("POST /clips with %s", (_description, status, code, createFile) => {
  let upload;
  beforeAll(async () => {
    upload = await uploadForNewMeal({ file: await createFile() });
  });

  it(`returns ${status} ${code}`, () => {
    expect(upload.response.json()).toMatchObject({ status, code });
  });

  it("does not modify the meal", async () => {
    expect(await fetchMeal(upload.user, upload.meal)).toEqual(upload.meal);
  });

  it("stores no file", async () => {
    expect(await readdir(api.config.mediaDirectory)).not.toContain(upload.user.id);
  });
});

describe("POST /clips validation", () => {
  it.each([2500, 3500])("accepts a track of %i ms", async durationMs => {
    const { response } = await uploadForNewMeal({ file: await encodeClip({ durationMs }) });

    expect(response.statusCode).toBe(200);
  });

  it("accepts exactly MAX_CLIP_BYTES", async () => {
    const { response } = await uploadForNewMeal({ file: padClip(createUniqueClip(), MAX_CLIP_BYTES) });

    expect(response.statusCode).toBe(200);
  });

  it("ignores an inaccurate durationMs field", async () => {
    const { response } = await uploadForNewMeal({ durationMs: "9000" });

    expect(response.statusCode).toBe(200);
  });

  it.each(["capturedAt", "durationMs", "clipId"])("returns 400 that names a malformed %s", async fieldName => {
    const { response } = await uploadForNewMeal({ [fieldName]: "malformed" });

    expect(response.json()).toMatchObject({ status: 400, detail: expect.stringContaining(fieldName) });
  });

  it("returns 400 without a file part", async () => {
    const user = await createTestUser(api);
    const form = createClipForm(Buffer.alloc(0), { plannedMealId: (await planMeal(user)).id, capturedAt: TEST_TIME });
    form.delete("file");

    const response = await user.sendRequest("POST", "/clips", form);

    expect(response.json()).toMatchObject({ status: 400, detail: expect.stringContaining("file") });
  });

  it("returns 400 for a multipart body that ends inside the file part", async () => {
    const user = await createTestUser(api);

    const response = await api.app.inject({
      method: "POST",
      url: "/clips",
      headers: { ...(await user.getAuthHeaders()), "content-type": "multipart/form-data; boundary=b" },
      body: '--b\r\nContent-Disposition: form-data; name="file"; filename="clip.mp4"\r\n\r\npartial',
    });

    expect(response.json()).toMatchObject({ status: 400, code: "invalid_request" });
  });

  it("returns 415 for a JSON body", async () => {
    const user = await createTestUser(api);

    const response = await user.sendRequest("POST", "/clips", { status: "done" });

    expect(response.json()).toMatchObject({ status: 415, code: "unsupported_media_type" });
  });
});

describe("POST /clips over a socket, rejected before its body is read", () => {
  beforeAll(async () => {
    await api.startListening();
  });

  async function postLargeFile(byteCount, headers) {
    const body = createClipForm(Buffer.alloc(byteCount), {});
    return (await fetch(`${api.config.publicUrl}/clips`, { method: "POST", headers, body })).json();
  }

  it("delivers 413 for a Content-Length far over the limit", async () => {
    const headers = await (await createTestUser(api)).getAuthHeaders();

    expect(await postLargeFile(5 * MAX_CLIP_BYTES, headers)).toMatchObject({ status: 413 });
  });

  it("delivers 401 for an invalid session token", async () => {
    expect(await postLargeFile(MAX_CLIP_BYTES, { authorization: "Bearer invalid" })).toMatchObject({ status: 401 });
  });
});
