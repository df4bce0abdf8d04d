import { Video } from "react-native-compressor";
import type { CompressionProfile, VideoCompressor } from "../videoCompressor";

export const nativeVideoCompressor: VideoCompressor = {
  compressVideo(sourceUri: string, profile: CompressionProfile): Promise<string> {
    // The default method, "auto", ignores `bitrate`.
    return Video.compress(sourceUri, {
      compressionMethod: "manual",
      maxSize: profile.maxDimensionPx,
      bitrate: profile.bitsPerSecond,
      stripAudio: true,
    });
  },
};
