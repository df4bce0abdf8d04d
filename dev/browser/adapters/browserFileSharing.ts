import type { FileSharing } from "@/shared/file-sharing";

/** Downloads the file in place of a share sheet. */
export const browserFileSharing: FileSharing = {
  async shareJsonFile(fileName, json) {
    const link = document.createElement("a");
    link.href = URL.createObjectURL(new Blob([json], { type: "application/json" }));
    link.download = fileName;
    link.click();
    URL.revokeObjectURL(link.href);
  },
  // The preview keeps no copy of a download.
  deleteSharedFiles: async () => undefined,
};
