import { openSettings } from "expo-linking";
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
    TimePicker: NativeTimePicker,
    openSettings,
  };
}
