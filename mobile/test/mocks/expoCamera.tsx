import type { CameraRecordingOptions, CameraViewProps } from "expo-camera";
import { File, Paths } from "expo-file-system";
import { Component } from "react";
import { Platform, View } from "react-native";

const PERMISSION_RESPONSES = {
  granted: { status: "granted", granted: true, canAskAgain: true },
  undetermined: { status: "undetermined", granted: false, canAskAgain: true },
  denied: { status: "denied", granted: false, canAskAgain: true },
  blocked: { status: "denied", granted: false, canAskAgain: false },
};

/** The delay between `recordAsync` and the first recorded frame. */
export const RECORDING_START_LATENCY_MS = 200;

function createDefaultState() {
  return {
    permission: "granted",
    permissionAfterRequest: "granted",
    mountBehavior: "ready" as "ready" | "error" | "pending",
    recordingBehavior: "resolve" as "resolve" | "reject" | "pending",
    /** Overrides the duration of the recorded file. */
    fileDurationMs: undefined as number | undefined,
    recordingOptions: [] as CameraRecordingOptions[],
    recordedUris: [] as string[],
    /** Ends the current recording early, as the operating system does when it takes the camera away. */
    interruptRecording: undefined as (() => void) | undefined,
  };
}

export const mockCamera = createDefaultState();

const mockPermissionMethods = {
  getCameraPermissionsAsync: async () => PERMISSION_RESPONSES[mockCamera.permission],
  requestCameraPermissionsAsync: async () => {
    mockCamera.permission = mockCamera.permissionAfterRequest;
    return PERMISSION_RESPONSES[mockCamera.permission];
  },
};

// The file's content is its duration, which the compressor mock reads back as metadata.
function writeRecording(durationMs: number) {
  const file = new File(Paths.cache, `recording-${mockCamera.recordedUris.length}.mp4`);
  file.write(String(durationMs));
  mockCamera.recordedUris.push(file.uri);
  return { uri: file.uri };
}

/** Reproduces the behavior of expo-camera's iOS and Android implementations that the app depends on. */
class MockCameraView extends Component<CameraViewProps> {
  private recording?: { startTime: number; finishRecording: () => void };

  componentDidMount() {
    if (mockCamera.mountBehavior === "ready") this.props.onCameraReady?.();
    if (mockCamera.mountBehavior === "error") this.props.onMountError?.({ message: "Camera could not be started" });
  }

  async recordAsync(options: CameraRecordingOptions) {
    mockCamera.recordingOptions.push(options);
    if (!this.props.mute) throw new Error("Missing permission: RECORD_AUDIO");
    if (mockCamera.recordingBehavior === "reject") throw new Error("Video recording failed");
    if (this.recording && Platform.OS === "android") throw new Error("A recording is already in progress");
    if (this.recording || mockCamera.recordingBehavior === "pending") return new Promise(() => {});

    return new Promise(resolve => {
      const startTime = Date.now() + RECORDING_START_LATENCY_MS;
      const finishRecording = () => {
        clearTimeout(durationTimer);
        this.recording = undefined;
        resolve(writeRecording(mockCamera.fileDurationMs ?? Math.max(0, Date.now() - startTime)));
      };
      const durationTimer = setTimeout(finishRecording, RECORDING_START_LATENCY_MS + options.maxDuration! * 1000);
      this.recording = { startTime, finishRecording };
      mockCamera.interruptRecording = finishRecording;
    });
  }

  stopRecording() {
    if (!this.recording) return;
    if (Platform.OS === "ios" && Date.now() < this.recording.startTime) return;
    this.recording.finishRecording();
  }

  render() {
    return <View testID="camera-view" {...this.props} />;
  }
}

jest.mock("expo-camera", () => ({ Camera: mockPermissionMethods, CameraView: MockCameraView }));

beforeEach(() => {
  Object.assign(mockCamera, createDefaultState());
});
