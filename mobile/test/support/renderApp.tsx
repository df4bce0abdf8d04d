import { screen } from "@testing-library/react-native";
import { renderRouter } from "expo-router/testing-library";
import { join } from "node:path";
import { createNativeServices } from "@/app/nativeServices";
import { useSessionStore } from "@/entities/session";
import { ServicesContext } from "@/shared/services";
import { fakeApi } from "../fake-api/fakeApi";
import { API_BASE_URL } from "../fake-api/fixtures";
import { reloadStores } from "../mocks/zustand";
import { advanceTime, flushUpdates } from "./interactions";

const ROUTE_DIRECTORY = join(__dirname, "../../app");
const CACHE_WRITE_DELAY_MS = 500;

let activeServices;

function ServicesWrapper({ children }) {
  return <ServicesContext value={activeServices}>{children}</ServicesContext>;
}

async function mountRoutes(url) {
  const app = renderRouter(ROUTE_DIRECTORY, { initialUrl: url, wrapper: ServicesWrapper });
  await flushUpdates();
  return app;
}

/** Renders the real routes and native adapters, by default for a user who has completed onboarding. */
export async function renderApp({ url = "/", isSignedIn = true, services = {} } = {}) {
  activeServices = { ...createNativeServices(API_BASE_URL), ...services };
  if (isSignedIn) {
    await activeServices.tokenStorage.writeTokens(fakeApi.issueTokens());
    useSessionStore.setState({ userId: fakeApi.state.user.id, isSignedIn, hasCompletedOnboarding: true });
  }
  return mountRoutes(url);
}

/** Simulates a new process: memory is lost, while MMKV, the secure store and files are kept. */
export async function restartApp({ url = "/" } = {}) {
  await advanceTime(CACHE_WRITE_DELAY_MS);
  screen.unmount();
  // Installing the fake timers again drops the pending ones. clearAllTimers() would also reset the time.
  jest.useFakeTimers({ now: Date.now() });
  reloadStores();
  return mountRoutes(url);
}
