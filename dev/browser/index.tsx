import "@expo/metro-runtime";
import { registerRootComponent } from "expo";
import { DevRoot } from "../panel/DevRoot";
import { createBrowserServices } from "./adapters/browserServices";
import { CameraControls } from "./controls/CameraControls";
import { ReminderList } from "./controls/ReminderList";

// End-to-end tests share one build, and each sets the address of its own API.
const apiBaseUrl = localStorage.getItem("apiBaseUrl") ?? String(process.env.EXPO_PUBLIC_API_URL);
const services = createBrowserServices(apiBaseUrl);

registerRootComponent(() => (
  <DevRoot services={services}>
    <CameraControls />
    <ReminderList />
  </DevRoot>
));
