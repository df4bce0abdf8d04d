import { useIsRestoring } from "@tanstack/react-query";
import { Stack } from "expo-router";
import type { ReactElement } from "react";
import { useSessionStore } from "@/entities/session";
import { BackgroundTasks } from "./BackgroundTasks";
import { useAccountCleanup } from "./useAccountCleanup";

export function RootNavigator(): ReactElement {
  const { isSignedIn, hasCompletedOnboarding } = useSessionStore();
  const isRestoringCache = useIsRestoring();
  useAccountCleanup();

  return (
    <>
      {/* When the current screen's guard turns false, the router opens the first screen that is allowed. */}
      <Stack screenOptions={{ headerShown: false }}>
        <Stack.Protected guard={isSignedIn && hasCompletedOnboarding}>
          <Stack.Screen name="(tabs)" options={{ animation: "fade" }} />
          <Stack.Screen name="catalog" />
          <Stack.Screen name="capture" options={{ animation: "slide_from_bottom", gestureEnabled: false }} />
          <Stack.Screen name="check-result" />
          <Stack.Screen name="nutrition" />
          <Stack.Screen name="paywall" options={{ animation: "slide_from_bottom" }} />
          <Stack.Screen name="settings" />
          <Stack.Screen name="+not-found" />
        </Stack.Protected>
        <Stack.Protected guard={isSignedIn}>
          <Stack.Screen name="onboarding" />
        </Stack.Protected>
        <Stack.Protected guard={!isSignedIn}>
          <Stack.Screen name="welcome" options={{ animation: "fade" }} />
        </Stack.Protected>
      </Stack>
      {isSignedIn && !isRestoringCache && <BackgroundTasks />}
    </>
  );
}
