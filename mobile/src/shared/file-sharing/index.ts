export interface FileSharing {
  /** Writes the file and opens the share sheet. */
  shareJsonFile(fileName: string, json: string): Promise<void>;
  deleteSharedFiles(): Promise<void>;
}
