import { mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";
import { chromium } from "@playwright/test";
import sharp from "sharp";
import which from "which";

const EXECUTABLE_NAMES = ["chromium", "chromium-browser"];
const DEFAULT_CAMERA_IMAGE = "api/catalog/pictures/pancakes.webp";

function findChromium() {
  const executablePath =
    process.env.CHROMIUM_PATH || EXECUTABLE_NAMES.map(name => which.sync(name, { nothrow: true })).find(Boolean);
  if (!executablePath) throw new Error(`CHROMIUM_PATH is unset, and PATH has none of: ${EXECUTABLE_NAMES.join(", ")}`);
  return executablePath;
}

/** Launches Chromium with a fake webcam. `setCameraImage` takes effect the next time the camera opens. */
export async function launchBrowser() {
  const cameraDirectory = await mkdtemp(path.join(tmpdir(), "triplate-camera-"));
  const cameraFile = path.join(cameraDirectory, "camera.mjpeg");

  async function setCameraImage(image: string | Buffer) {
    await sharp(image).resize(640, 640).jpeg().toFile(cameraFile);
  }

  await setCameraImage(DEFAULT_CAMERA_IMAGE);
  const browser = await chromium.launch({
    executablePath: findChromium(),
    args: [
      "--disable-gpu",
      "--disable-quic",
      "--use-fake-device-for-media-stream",
      `--use-file-for-fake-video-capture=${cameraFile}`,
    ],
  });
  return {
    browser,
    setCameraImage,
    async closeBrowser() {
      await browser.close();
      await rm(cameraDirectory, { recursive: true });
    },
  };
}
