import { Directory, File, Paths } from "expo-file-system";
import type { ClipFiles } from "../clipFiles";

function getRootDirectory(): Directory {
  return new Directory(Paths.document, "clips");
}

/** A directory per clip lets the file keep its name. iOS needs the extension to open a video. */
function getClipDirectory(clipId: string): Directory {
  return new Directory(getRootDirectory(), clipId);
}

function deleteEntry(entry: File | Directory): void {
  if (entry.exists) entry.delete();
}

export const nativeClipFiles: ClipFiles = {
  async saveClip(clipId: string, sourceUri: string): Promise<void> {
    const directory = getClipDirectory(clipId);
    directory.create({ intermediates: true });
    const sourceFile = new File(sourceUri);
    await sourceFile.copy(new File(directory, sourceFile.name));
  },

  async getClipUri(clipId: string): Promise<string | null> {
    const directory = getClipDirectory(clipId);
    if (!directory.exists) return null;
    return directory.list()[0]?.uri ?? null;
  },

  async deleteClip(clipId: string): Promise<void> {
    deleteEntry(getClipDirectory(clipId));
  },

  async deleteAllClips(): Promise<void> {
    deleteEntry(getRootDirectory());
  },

  async getFileSize(uri: string): Promise<number> {
    return new File(uri).size;
  },

  async deleteTemporaryFile(uri: string): Promise<void> {
    deleteEntry(new File(uri));
  },

  async appendFilePart(formData: FormData, fieldName: string, uri: string): Promise<void> {
    formData.append(fieldName, { uri, name: "clip.mp4", type: "video/mp4" });
  },
};
