/** Saved clips are addressed by id, never by URI: iOS moves the documents directory when the app is updated. */
export interface ClipFiles {
  /** Copies a temporary file into storage that the operating system does not clear. */
  saveClip(clipId: string, sourceUri: string): Promise<void>;
  /** Returns null when no file is saved for `clipId`. */
  getClipUri(clipId: string): Promise<string | null>;
  /** Does nothing when no file is saved for `clipId`. */
  deleteClip(clipId: string): Promise<void>;
  deleteAllClips(): Promise<void>;
  /** Returns the size in bytes. */
  getFileSize(uri: string): Promise<number>;
  /** Does nothing when the file does not exist. */
  deleteTemporaryFile(uri: string): Promise<void>;
  appendFilePart(formData: FormData, fieldName: string, uri: string): Promise<void>;
}
