// Usage: npm run art -- [dishId...]
// Without arguments, renders every dish picture and the mobile app's assets.
import { mkdir } from "node:fs/promises";
import path from "node:path";
import sharp from "sharp";
import { COACH_AVATAR } from "./brand/coach";
import { ADAPTIVE_ICON, APP_ICON, NOTIFICATION_ICON, SPLASH_ICON } from "./brand/logo";
import { THREE_PLATES } from "./brand/threePlates";
import { groupLayers, renderDocument, type Layer } from "./drawing";
import { RECIPES } from "./recipes";

const PICTURE_DIRECTORY = path.join(import.meta.dirname, "../api/catalog/pictures");
const ASSET_DIRECTORY = path.join(import.meta.dirname, "../mobile/assets");
const PICTURE_SIZE = 640;
const WEBP_OPTIONS = { quality: 62, effort: 6, smartSubsample: true };

interface Asset {
  fileName: string;
  layer: Layer;
  size: number;
  isOpaque?: boolean;
}

const ASSETS: Asset[] = [
  // The App Store rejects an icon that has an alpha channel.
  { fileName: "icon.png", layer: APP_ICON, size: 1024, isOpaque: true },
  { fileName: "adaptive-icon.png", layer: ADAPTIVE_ICON, size: 1024 },
  { fileName: "splash-icon.png", layer: SPLASH_ICON, size: 1024 },
  { fileName: "notification-icon.png", layer: NOTIFICATION_ICON, size: 96 },
  { fileName: "coach.png", layer: COACH_AVATAR, size: 384 },
  { fileName: "three-plates.png", layer: THREE_PLATES, size: 700 },
];

async function writePicture(dishId: string): Promise<void> {
  const layers = RECIPES[dishId];
  if (!layers) throw new Error(`art/recipes has no recipe for dishId "${dishId}"`);
  const svg = renderDocument(groupLayers(...layers), PICTURE_SIZE, dishId);
  await sharp(Buffer.from(svg))
    .removeAlpha()
    .webp(WEBP_OPTIONS)
    .toFile(path.join(PICTURE_DIRECTORY, `${dishId}.webp`));
}

async function writeAsset({ fileName, layer, size, isOpaque }: Asset): Promise<void> {
  const image = sharp(Buffer.from(renderDocument(layer, size, fileName)));
  if (isOpaque) image.removeAlpha();
  await image.png({ compressionLevel: 9 }).toFile(path.join(ASSET_DIRECTORY, fileName));
}

await mkdir(PICTURE_DIRECTORY, { recursive: true });
await mkdir(ASSET_DIRECTORY, { recursive: true });

const dishIds = process.argv.slice(2);
if (dishIds.length > 0) {
  await Promise.all(dishIds.map(writePicture));
} else {
  await Promise.all(ASSETS.map(writeAsset));
  await Promise.all(Object.keys(RECIPES).map(writePicture));
}
