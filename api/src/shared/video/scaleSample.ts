import { toAvFrame } from "@mediabunny/server";
import type { VideoSample } from "mediabunny";
import { AV_PIX_FMT_RGB24, FFmpegError, Frame as AvFrame, SoftwareScaleContext } from "node-av";
import sharp from "sharp";
import type { Frame } from "./frame";

// libswscale resizes and converts in one pass. A full-size RGB copy resized by sharp takes ten times as long,
// and sample.transform() shifts colors.
async function convertToRgb(sample: VideoSample, width: number, height: number): Promise<Buffer> {
  const source = new AvFrame();
  const destination = new AvFrame();
  const scaler = new SoftwareScaleContext();
  try {
    source.alloc();
    await toAvFrame(sample, source);
    destination.alloc();
    destination.width = width;
    destination.height = height;
    destination.format = AV_PIX_FMT_RGB24;
    // With different primaries (Display P3, HDR), libswscale builds a gamut table that takes seconds per frame.
    destination.colorPrimaries = source.colorPrimaries;
    destination.colorTrc = source.colorTrc;
    scaler.allocContext();
    scaler.setOption("sws_flags", "area+full_chroma_int");
    FFmpegError.throwIfError(await scaler.scaleFrame(destination, source), "scaleFrame");
    return destination.toBuffer();
  } finally {
    scaler.freeContext();
    destination.free();
    source.free();
  }
}

/** Converts a decoded sample to an upright RGB frame whose short side is at most `shortSidePixels`. */
export async function scaleSample(sample: VideoSample, shortSidePixels: number): Promise<Frame> {
  const scale = Math.min(1, shortSidePixels / Math.min(sample.codedWidth, sample.codedHeight));
  const width = Math.round(sample.codedWidth * scale);
  const height = Math.round(sample.codedHeight * scale);
  const pixels = await convertToRgb(sample, width, height);
  const { data, info } = await sharp(pixels, { raw: { width, height, channels: 3 } })
    .rotate(sample.rotation)
    .raw()
    .toBuffer({ resolveWithObject: true });
  return { data, width: info.width, height: info.height };
}
