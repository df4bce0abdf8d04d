import { BufferSource, Input, Logging, LogLevel, MP4, QTFF, WEBM, type InputVideoTrack } from "mediabunny";

// Warnings about malformed uploads would be written as plain text between the JSON log lines.
Logging.level = LogLevel.Silent;

/** Opens the primary video track of an MP4, QuickTime or WebM file. Throws if there is none. */
export async function openVideoTrack(video: Buffer): Promise<InputVideoTrack> {
  const input = new Input({ source: new BufferSource(video), formats: [MP4, QTFF, WEBM] });
  const track = await input.getPrimaryVideoTrack();
  if (!track) throw new Error("Input has no video track.");
  return track;
}
