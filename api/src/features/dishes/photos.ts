import { createHash } from "node:crypto";
import { existsSync } from "node:fs";
import path from "node:path";
import sharp from "sharp";
import { CATALOG_DIRECTORY } from "../../shared/paths";
import type { DishRow } from "./models";

const PHOTO_EXTENSIONS = ["jpg", "jpeg", "png", "webp"];
const MAX_PHOTO_SIZE_PX = 768;

export function getDishPhotoUrl(publicUrl: string, dish: Pick<DishRow, "id" | "photoVersion">): string {
  return `${publicUrl}/dishes/${dish.id}/photo?v=${dish.photoVersion}`;
}

/** A file in the operator's `dishPhotoDirectory` takes precedence over the catalog's picture. */
export function findPhotoFile(dishId: string, dishPhotoDirectory: string | undefined): string | undefined {
  return [dishPhotoDirectory, path.join(CATALOG_DIRECTORY, "pictures")]
    .filter(directory => directory !== undefined)
    .flatMap(directory => PHOTO_EXTENSIONS.map(extension => path.join(directory, `${dishId}.${extension}`)))
    .find(existsSync);
}

export function hashContent(content: Buffer): string {
  return createHash("sha256").update(content).digest("hex").slice(0, 12);
}

/** Returns an upright WebP image without metadata. */
export function encodePhoto(photoFile: string): Promise<Buffer> {
  return sharp(photoFile)
    .autoOrient()
    .resize(MAX_PHOTO_SIZE_PX, MAX_PHOTO_SIZE_PX, { fit: "inside", withoutEnlargement: true })
    .webp()
    .toBuffer();
}
