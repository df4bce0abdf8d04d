export interface CompressionProfile {
  maxDimensionPx: number;
  bitsPerSecond: number;
}

export interface VideoCompressor {
  /** Returns the URI of a temporary file, which can be `sourceUri` itself. */
  compressVideo(sourceUri: string, profile: CompressionProfile): Promise<string>;
}
