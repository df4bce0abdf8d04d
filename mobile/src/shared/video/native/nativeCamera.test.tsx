import { render, screen } from "@testing-library/react-native";
import { createRef } from "react";
import { mockCamera, RECORDING_START_LATENCY_MS } from "../../../../test/mocks/expoCamera";
import { nativeCamera } from "./nativeCamera";

function renderPreview() {
  const ref = createRef();
  render(<nativeCamera.Preview ref={ref} isTorchOn={false} onReady={jest.fn()} onError={jest.fn()} />);
  return ref.current;
}

it.each(["granted", "undetermined", "denied", "blocked"])("reads the permission state %s", async state => {
  mockCamera.permission = state;
  expect(await nativeCamera.getPermission()).toBe(state);
});

it("returns the permission state that results from a request", async () => {
  Object.assign(mockCamera, { permission: "undetermined", permissionAfterRequest: "blocked" });
  expect(await nativeCamera.requestPermission()).toBe("blocked");
});

it("sets mute before video mode, so that no microphone permission is needed", () => {
  renderPreview();
  const props = Object.entries(screen.getByTestId("camera-view").props);
  expect(props.filter(([name]) => name === "mute" || name === "mode")).toEqual([
    ["mute", true],
    ["mode", "video"],
  ]);
});

it("records H.264 with a native limit of 3 s", () => {
  void renderPreview().recordClip(new AbortController().signal);
  expect(mockCamera.recordingOptions).toEqual([{ maxDuration: 3, codec: "avc1" }]);
});

it("measures the duration of an interrupted recording from its file", async () => {
  const recording = renderPreview().recordClip(new AbortController().signal);
  await jest.advanceTimersByTimeAsync(RECORDING_START_LATENCY_MS + 1234);
  mockCamera.interruptRecording();
  expect(await recording).toEqual({ uri: mockCamera.recordedUris[0], durationMs: 1234 });
});

it("stops a recording whose signal aborted before the first frame", async () => {
  const stopController = new AbortController();
  const handleRecording = jest.fn();
  void renderPreview().recordClip(stopController.signal).then(handleRecording);
  stopController.abort();
  await jest.advanceTimersByTimeAsync(2 * RECORDING_START_LATENCY_MS);
  expect(handleRecording).toHaveBeenCalledWith({ uri: mockCamera.recordedUris[0], durationMs: 0 });
});
