import { act, fireEvent, screen } from "@testing-library/react-native";
import { Platform } from "react-native";
import { emitAppState } from "../mocks/appState";
import { emitNetworkState } from "../mocks/expoNetwork";

// React commits when act() ends, and each commit can start a request whose response causes the next one.
const RENDER_PASS_COUNT = 5;
const CLOCK_POLL_INTERVAL_MS = 5000;

/** Advances 1 ms per pass, the delay that fake timers give to a setTimeout(0) created inside another timer. */
export async function flushUpdates() {
  for (let pass = 0; pass < RENDER_PASS_COUNT; pass++) await act(() => jest.advanceTimersByTimeAsync(1));
}

export async function advanceTime(durationMs) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
  await flushUpdates();
}

/** Jumps to `isoTime`, running only the timers of the last few seconds so that the app reads the clock. */
export async function setCurrentTime(isoTime) {
  jest.setSystemTime(Date.parse(isoTime) - CLOCK_POLL_INTERVAL_MS);
  await advanceTime(CLOCK_POLL_INTERVAL_MS);
}

export async function setOnline(isOnline) {
  act(() => emitNetworkState(isOnline));
  await flushUpdates();
}

export async function setForeground(isForeground) {
  act(() => emitAppState(isForeground ? "active" : "background"));
  await flushUpdates();
}

export async function pressButton(name) {
  fireEvent.press(await screen.findByRole("button", { name }));
  await flushUpdates();
}

export async function enterText(label, text) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
  await flushUpdates();
}

/** A tab has the button role on iOS and the tab role on Android. */
export async function openTab(title) {
  const [role, name] = Platform.OS === "ios" ? ["button", new RegExp(`^${title}, tab`)] : ["tab", title];
  fireEvent.press(screen.getByRole(role, { name }));
  await flushUpdates();
}
