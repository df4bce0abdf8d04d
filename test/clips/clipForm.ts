import { randomUUID } from "node:crypto";

/** Builds the body of POST /clips. A field whose value is undefined is omitted. */
export function createClipForm(file: Buffer, fields: Record<string, string | undefined>): FormData {
  const form = new FormData();
  for (const [name, value] of Object.entries({ clipId: randomUUID(), durationMs: "3000", ...fields })) {
    if (value !== undefined) form.append(name, value);
  }
  form.append("file", new Blob([new Uint8Array(file)], { type: "video/mp4" }), "clip.mp4");
  return form;
}
