import { mockCompress } from "../../../../test/mocks/compressor";
import { nativeVideoCompressor } from "./nativeVideoCompressor";

it("applies the profile with the manual method and removes audio", async () => {
  await nativeVideoCompressor.compressVideo("file:///clip.mov", { maxDimensionPx: 854, bitsPerSecond: 1_000_000 });
  expect(mockCompress).toHaveBeenCalledWith("file:///clip.mov", {
    compressionMethod: "manual",
    maxSize: 854,
    bitrate: 1_000_000,
    stripAudio: true,
  });
});
