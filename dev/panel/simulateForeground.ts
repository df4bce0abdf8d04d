import { focusManager } from "@tanstack/react-query";

/** The app reads the clock, its permissions, the store and the server again when it returns to the foreground. */
export function simulateReturnToForeground(): void {
  focusManager.setFocused(false);
  focusManager.setFocused(true);
}
