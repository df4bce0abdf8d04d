import { openSettings } from "expo-linking";
import { nativeFileSharing } from "@/shared/file-sharing/native";
import { createNativeIdentityProviders } from "@/shared/identity-providers/native";
import { nativeReminders } from "@/shared/reminders/native";
import { systemClock, type AppServices } from "@/shared/services";
import { NativeTimePicker } from "@/shared/time-picker/native";
import { nativeTokenStorage } from "@/shared/token-storage/native";
import { nativeCamera, nativeClipFiles, nativeVideoCompressor } from "@/shared/video/native";

export function createNativeServices(apiBaseUrl: string): AppServices {
  return {
    apiBaseUrl,
    clock: systemClock,
    tokenStorage: nativeTokenStorage,
    camera: nativeCamera,
    videoCompressor: nativeVideoCompressor,
    clipFiles: nativeClipFiles,
    reminders: nativeReminders,
    fileSharing: nativeFileSharing,
    identityProviders: createNativeIdentityProviders(),
    TimePicker: NativeTimePicker,
    openSettings,
  };
}
