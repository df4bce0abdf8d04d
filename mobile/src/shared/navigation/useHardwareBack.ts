import { useEffect } from "react";
import { BackHandler, Platform } from "react-native";

/** Calls `onBack` in place of the default action of Android's back button, unless `onBack` is undefined. */
export function useHardwareBack(onBack: (() => void) | undefined): void {
  useEffect(() => {
    if (!onBack || Platform.OS !== "android") return;
    const subscription = BackHandler.addEventListener("hardwareBackPress", () => {
      onBack();
      return true;
    });
    return () => subscription.remove();
  }, [onBack]);
}
