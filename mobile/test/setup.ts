import { focusManager, onlineManager } from "@tanstack/react-query";
import axios from "axios";
import { fakeApi } from "./fake-api/fakeApi";
import { START_TIME } from "./fake-api/fixtures";
import { installCoreHandlers } from "./fake-api/core";

axios.defaults.adapter = config => fakeApi.handleRequest(config);

beforeEach(() => {
  jest.useFakeTimers({ now: new Date(START_TIME) });
  jest.clearAllMocks();
  onlineManager.setOnline(true);
  focusManager.setFocused(true);
  fakeApi.resetState();
  installCoreHandlers();
});
