import { clipUploadFieldsSchema, MAX_CLIP_BYTES, type ClipUploadFields } from "@triplate/contract";
import type { FastifyRequest } from "fastify";
import { z } from "zod";
import { ProblemError } from "../../shared/problem";

const MULTIPART_LIMITS = { fileSize: MAX_CLIP_BYTES, files: 1, fields: 10, fieldSize: 256 };
const MAX_MULTIPART_OVERHEAD_BYTES = 16 * 1024;

export interface ClipUpload extends ClipUploadFields {
  file: Buffer;
}

function createFileSizeError(): ProblemError {
  return new ProblemError("payload_too_large", `file must be at most ${MAX_CLIP_BYTES} bytes`);
}

async function readParts(request: FastifyRequest): Promise<Record<string, unknown>> {
  const values: Record<string, unknown> = {};
  try {
    for await (const part of request.parts({ limits: MULTIPART_LIMITS })) {
      values[part.fieldname] = part.type === "file" ? await part.toBuffer() : part.value;
      if (part.type === "file" && part.file.truncated) throw createFileSizeError();
    }
  } catch (error) {
    if (error instanceof ProblemError) throw error;
    throw new ProblemError("invalid_request", `multipart body is invalid: ${(error as Error).message}`);
  }
  return values;
}

/** Reads the multipart body into memory, so that a rejected upload writes nothing to disk. */
export async function readUpload(request: FastifyRequest): Promise<ClipUpload> {
  if (!request.isMultipart()) {
    throw new ProblemError("unsupported_media_type", "Content-Type must be multipart/form-data");
  }
  if (Number(request.headers["content-length"]) > MAX_CLIP_BYTES + MAX_MULTIPART_OVERHEAD_BYTES) {
    throw createFileSizeError();
  }

  const { file, ...fields } = await readParts(request);
  const { data, error } = clipUploadFieldsSchema.safeParse(fields);
  if (error) throw new ProblemError("invalid_request", z.prettifyError(error));
  if (!Buffer.isBuffer(file))
    throw new ProblemError("invalid_request", "multipart body must have a file part named file");
  return { ...data, file };
}
