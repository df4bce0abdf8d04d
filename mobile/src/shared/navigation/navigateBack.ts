import { router } from "expo-router";

/** A screen opened by a deep link can have no history, in which case this opens Today. */
export function navigateBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace("/");
}
