import { MAX_CLIP_BYTES } from "@triplate/contract";
import { File, Paths } from "expo-file-system";
import { nativeClipFiles, nativeVideoCompressor } from "@/shared/video/native";
import { mockCompress, writeCompressedFile } from "../../../../test/mocks/compressor";
import { listFileUris } from "../../../../test/mocks/expoFileSystem";
import { compressClip } from "./compressClip";

const services = { clipFiles: nativeClipFiles, videoCompressor: nativeVideoCompressor };

let sourceUri;

beforeEach(() => {
  sourceUri = writeCompressedFile(2048);
});

function setOutputSizes(...byteCounts) {
  byteCounts.forEach(byteCount => mockCompress.mockImplementationOnce(async () => writeCompressedFile(byteCount)));
}

it("accepts a first output of exactly MAX_CLIP_BYTES", async () => {
  setOutputSizes(MAX_CLIP_BYTES);
  expect(new File(await compressClip(services, sourceUri)).size).toBe(MAX_CLIP_BYTES);
});

it("compresses again at a lower bitrate when the first output is MAX_CLIP_BYTES + 1", async () => {
  setOutputSizes(MAX_CLIP_BYTES + 1, 512);
  expect(new File(await compressClip(services, sourceUri)).size).toBe(512);
  expect(mockCompress.mock.calls.map(([, options]) => options.bitrate)).toEqual([2_500_000, 1_000_000]);
});

it("rejects with payload_too_large after two oversized outputs", async () => {
  setOutputSizes(MAX_CLIP_BYTES + 1, MAX_CLIP_BYTES + 1);
  await expect(compressClip(services, sourceUri)).rejects.toMatchObject({ code: "payload_too_large" });
});

it("deletes an oversized output", async () => {
  setOutputSizes(MAX_CLIP_BYTES + 1, 512);
  const outputUri = await compressClip(services, sourceUri);
  expect(listFileUris(Paths.cache)).toEqual([sourceUri, outputUri]);
});

it("keeps an oversized source that the compressor returned unchanged", async () => {
  const oversizedUri = writeCompressedFile(MAX_CLIP_BYTES + 1);
  mockCompress.mockResolvedValueOnce(oversizedUri);
  await compressClip(services, oversizedUri);
  expect(new File(oversizedUri).exists).toBe(true);
});

it("returns the source when the compressor rejects", async () => {
  mockCompress.mockRejectedValue(new Error("Compression Failed"));
  expect(await compressClip(services, sourceUri)).toBe(sourceUri);
});

it("returns the source when the compressor never settles", async () => {
  mockCompress.mockReturnValue(new Promise(() => {}));
  const compression = compressClip(services, sourceUri);
  await jest.runAllTimersAsync();
  expect(await compression).toBe(sourceUri);
});
