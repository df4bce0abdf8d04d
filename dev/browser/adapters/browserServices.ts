import type { AppServices } from "@/shared/services";
import { showToast } from "@/shared/ui";
import { browserCamera } from "./browserCamera";
import { browserClipFiles } from "./browserClipFiles";
import { browserFileSharing } from "./browserFileSharing";
import { browserReminders } from "./browserReminders";
import { BrowserTimePicker } from "./BrowserTimePicker";
import { browserTokenStorage } from "./browserTokenStorage";

export function createBrowserServices(apiBaseUrl: string): Omit<AppServices, "clock"> {
  return {
    apiBaseUrl,
    tokenStorage: browserTokenStorage,
    camera: browserCamera,
    // The preview's recording is already far below MAX_CLIP_BYTES.
    videoCompressor: { compressVideo: async sourceUri => sourceUri },
    clipFiles: browserClipFiles,
    reminders: browserReminders,
    fileSharing: browserFileSharing,
    identityProviders: [],
    TimePicker: BrowserTimePicker,
    openSettings: async () =>
      showToast("Allow the camera in the browser's site settings, or choose an image in the dev panel."),
  };
}
