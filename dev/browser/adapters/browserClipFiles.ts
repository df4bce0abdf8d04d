import type { ClipFiles } from "@/shared/video";

const CACHE_NAME = "clips";

async function readBlob(uri: string): Promise<Blob> {
  const response = await fetch(uri);
  return response.blob();
}

export const browserClipFiles: ClipFiles = {
  async saveClip(clipId, sourceUri) {
    const cache = await caches.open(CACHE_NAME);
    await cache.put(`/${clipId}`, new Response(await readBlob(sourceUri)));
  },
  async getClipUri(clipId) {
    const response = await caches.match(`/${clipId}`);
    return response ? URL.createObjectURL(await response.blob()) : null;
  },
  async deleteClip(clipId) {
    const cache = await caches.open(CACHE_NAME);
    await cache.delete(`/${clipId}`);
  },
  async deleteAllClips() {
    await caches.delete(CACHE_NAME);
  },
  async getFileSize(uri) {
    return (await readBlob(uri)).size;
  },
  async deleteTemporaryFile(uri) {
    URL.revokeObjectURL(uri);
  },
  async appendFilePart(formData, fieldName, uri) {
    formData.append(fieldName, await readBlob(uri), "clip.webm");
  },
};
