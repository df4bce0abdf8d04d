import type { ComponentType } from "react";
import type { Billing } from "../billing";
import type { FileSharing } from "../file-sharing";
import type { IdentityProvider } from "../identity-providers";
import type { Reminders } from "../reminders";
import type { TimePickerProps } from "../time-picker";
import type { TokenStorage } from "../token-storage";
import type { Camera, ClipFiles, VideoCompressor } from "../video";
import type { Clock } from "./clock";

/** The dependencies that an entry point injects. */
export interface AppServices {
  apiBaseUrl: string;
  clock: Clock;
  tokenStorage: TokenStorage;
  camera: Camera;
  videoCompressor: VideoCompressor;
  clipFiles: ClipFiles;
  reminders: Reminders;
  fileSharing: FileSharing;
  identityProviders: IdentityProvider[];
  /** Without it, the paywall says that purchases are unavailable. */
  billing?: Billing;
  TimePicker: ComponentType<TimePickerProps>;
  /** Opens this app's page in the system settings. */
  openSettings: () => Promise<void>;
}
