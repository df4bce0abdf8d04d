import { useMemo, type PropsWithChildren, type ReactElement } from "react";
import { initialWindowMetrics, SafeAreaProvider } from "react-native-safe-area-context";
import { AppRoot } from "@/app/AppRoot";
import type { AppServices } from "@/shared/services";
import { createDeviceTestStore, createLocalBilling, TestStoreSheet } from "../billing";
import { DevPanel } from "./DevPanel";
import { createDevServer } from "./devServer";

interface DevRootProps extends PropsWithChildren {
  services: Omit<AppServices, "clock" | "billing">;
}

/** The app with the local Billing, the dev server's clock and the dev panel. `children` are added to the panel. */
export function DevRoot({ services, children }: DevRootProps): ReactElement {
  const devServer = useMemo(() => createDevServer(services.apiBaseUrl), [services]);
  const testStore = useMemo(() => createDeviceTestStore(devServer.clock), [devServer]);
  const devServices = useMemo(
    () => ({ ...services, billing: createLocalBilling(testStore), clock: devServer.clock }),
    [services, devServer, testStore],
  );

  return (
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      <AppRoot services={devServices} />
      <DevPanel devServer={devServer} testStore={testStore}>
        {children}
      </DevPanel>
      <TestStoreSheet testStore={testStore} />
    </SafeAreaProvider>
  );
}
