import { randomBytes } from "node:crypto";
import { registerMediabunnyServer } from "@mediabunny/server";
import {
  AudioSample,
  AudioSampleSource,
  BufferTarget,
  Mp4OutputFormat,
  Output,
  VideoSample,
  VideoSampleSource,
  type Rotation,
  type VideoCodec,
} from "mediabunny";
import sharp, { type Sharp } from "sharp";

const AUDIO_SAMPLE_RATE = 48_000;

registerMediabunnyServer({ hardwareContext: null });

export interface ClipOptions {
  /** An image file's path or content, shown in every frame. The default is a plain color. */
  image?: string | Buffer;
  /** Returns each upright frame, in place of `image`. It is resized to cover `width` and `height`. */
  renderFrame?: (frameIndex: number) => Sharp | Promise<Sharp>;
  durationMs?: number;
  /** The upright size, as a player shows it. */
  width?: number;
  height?: number;
  framesPerSecond?: number;
  /** The encoder also inserts a keyframe after 60 frames and at a scene cut. */
  keyframeIntervalSeconds?: number;
  bitsPerSecond?: number;
  /** Stores the pixels rotated, with metadata that turns them upright, as a phone held in portrait does. */
  rotation?: Rotation;
  codec?: VideoCodec;
  hasAudio?: boolean;
  /** An ISO 6709 location tag, such as "+48.8577+002.2950/". */
  location?: string;
}

function createOutput() {
  return new Output({ format: new Mp4OutputFormat({ fastStart: "in-memory" }), target: new BufferTarget() });
}

function addAudioTrack(output: Output): AudioSampleSource {
  const source = new AudioSampleSource({ codec: "aac", bitrate: 64_000 });
  output.addAudioTrack(source);
  return source;
}

async function writeSilence(source: AudioSampleSource, durationMs: number): Promise<void> {
  const data = new Float32Array((AUDIO_SAMPLE_RATE * durationMs) / 1000);
  const sample = new AudioSample({
    data,
    format: "f32",
    numberOfChannels: 1,
    sampleRate: AUDIO_SAMPLE_RATE,
    timestamp: 0,
  });
  await source.add(sample);
  sample.close();
}

async function renderStoredPixels(frame: Sharp, width: number, height: number, rotation: Rotation) {
  // A sharp pipeline applies only its last resize and rotate, so the caller's pipeline is finished first.
  const { data, info } = await frame.toColorspace("srgb").raw().toBuffer({ resolveWithObject: true });
  return sharp(data, { raw: { width: info.width, height: info.height, channels: info.channels } })
    .rotate(-rotation)
    .resize(rotation % 180 === 0 ? { width, height } : { width: height, height: width })
    .ensureAlpha()
    .raw()
    .toBuffer({ resolveWithObject: true });
}

/** Encodes an MP4 clip. The defaults give a small 3 s H.264 clip with one keyframe a second. */
export async function encodeClip(options: ClipOptions = {}): Promise<Buffer> {
  const {
    image,
    renderFrame,
    durationMs = 3000,
    width = 320,
    height = 320,
    framesPerSecond = 10,
    rotation = 0,
  } = options;
  const output = createOutput();
  const videoSource = new VideoSampleSource({
    codec: options.codec ?? "avc",
    bitrate: options.bitsPerSecond ?? 2_000_000,
    keyFrameInterval: options.keyframeIntervalSeconds ?? 1,
  });
  output.addVideoTrack(videoSource, { rotation, frameRate: framesPerSecond });
  const audioSource = options.hasAudio ? addAudioTrack(output) : undefined;
  if (options.location) output.setMetadataTags({ raw: { "©xyz": options.location } });
  await output.start();

  const stillFrame = image
    ? sharp(image).autoOrient()
    : sharp({ create: { width, height, channels: 3, background: "#c87832" } });
  const stillPixels = await renderStoredPixels(stillFrame, width, height, rotation);
  const frameCount = Math.round((durationMs * framesPerSecond) / 1000);
  for (let frameIndex = 0; frameIndex < frameCount; frameIndex++) {
    const { data, info } = renderFrame
      ? await renderStoredPixels(await renderFrame(frameIndex), width, height, rotation)
      : stillPixels;
    const sample = new VideoSample(data, {
      format: "RGBA",
      codedWidth: info.width,
      codedHeight: info.height,
      timestamp: frameIndex / framesPerSecond,
      duration: 1 / framesPerSecond,
    });
    await videoSource.add(sample);
    sample.close();
  }
  if (audioSource) await writeSilence(audioSource, durationMs);
  await output.finalize();
  return Buffer.from(output.target.buffer!);
}

export async function encodeAudioOnlyFile(): Promise<Buffer> {
  const output = createOutput();
  const audioSource = addAudioTrack(output);
  await output.start();
  await writeSilence(audioSource, 3000);
  await output.finalize();
  return Buffer.from(output.target.buffer!);
}

/** Appends an MP4 `free` box of random bytes. The result has the same frames and a new content hash. */
export function padClip(clip: Buffer, totalBytes = clip.length + 24): Buffer {
  const box = randomBytes(totalBytes - clip.length);
  box.writeUInt32BE(box.length);
  box.write("free", 4);
  return Buffer.concat([clip, box]);
}
