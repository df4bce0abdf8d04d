import { focusManager, onlineManager } from "@tanstack/react-query";
import axios from "axios";
import { fakeApi } from "./fake-api/fakeApi";
import { START_TIME } from "./fake-api/fixtures";
import { installCoreHandlers } from "./fake-api/core";

axios.defaults.adapter = config => fakeApi.handleRequest(config);

const consoleError = jest.spyOn(console, "error");

beforeEach(() => {
  jest.useFakeTimers({ now: new Date(START_TIME) });
  jest.clearAllMocks();
  onlineManager.setOnline(true);
  focusManager.setFocused(true);
  fakeApi.resetState();
  installCoreHandlers();
});

// The root error boundary catches a render error and React only logs it, so the test could otherwise pass.
afterEach(() => {
  const loggedError = consoleError.mock.calls.flat().find(argument => argument instanceof Error);
  if (loggedError) throw loggedError;
});
