import { create } from "zustand";

const FRAME_WIDTH_PX = 720;
const FRAME_HEIGHT_PX = 1280;
const FRAMES_PER_SECOND = 30;

/** The image file that replaces the webcam, when one is selected in the dev panel. */
export const useCameraImageStore = create<{ imageFile: File | null }>(() => ({ imageFile: null }));

async function openImageStream(imageFile: File): Promise<MediaStream> {
  const image = await createImageBitmap(imageFile);
  const canvas = Object.assign(document.createElement("canvas"), { width: FRAME_WIDTH_PX, height: FRAME_HEIGHT_PX });
  const context = canvas.getContext("2d") as CanvasRenderingContext2D;
  const imageHeight = (image.height * FRAME_WIDTH_PX) / image.width;

  context.filter = "blur(40px)";
  context.drawImage(image, 0, 0, FRAME_WIDTH_PX, FRAME_HEIGHT_PX);
  context.filter = "none";

  // A canvas stream emits a frame only when the canvas is redrawn.
  const stream = canvas.captureStream(FRAMES_PER_SECOND);
  const intervalId = setInterval(() => {
    context.drawImage(image, 0, (FRAME_HEIGHT_PX - imageHeight) / 2, FRAME_WIDTH_PX, imageHeight);
    if (!stream.active) clearInterval(intervalId);
  }, 1000 / FRAMES_PER_SECOND);
  return stream;
}

export function openCameraStream(imageFile: File | null): Promise<MediaStream> {
  if (imageFile) return openImageStream(imageFile);
  return navigator.mediaDevices.getUserMedia({ video: { facingMode: "environment" } });
}

export function closeCameraStream(stream: MediaStream): void {
  for (const track of stream.getTracks()) track.stop();
}
