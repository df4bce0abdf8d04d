import { useMemo, type PropsWithChildren, type ReactElement } from "react";
import { initialWindowMetrics, SafeAreaProvider } from "react-native-safe-area-context";
import { AppRoot } from "@/app/AppRoot";
import type { AppServices } from "@/shared/services";
import { billing, TestStoreSheet } from "../billing";
import { DevPanel } from "./DevPanel";
import { createDevServer } from "./devServer";

interface DevRootProps extends PropsWithChildren {
  services: Omit<AppServices, "clock" | "billing">;
}

/** The app with the local Billing, the dev server's clock and the dev panel. `children` are added to the panel. */
export function DevRoot({ services, children }: DevRootProps): ReactElement {
  const devServer = useMemo(() => createDevServer(services.apiBaseUrl), [services]);
  const devServices = useMemo(() => ({ ...services, billing, clock: devServer.clock }), [services, devServer]);

  return (
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      <AppRoot services={devServices} />
      <DevPanel devServer={devServer}>{children}</DevPanel>
      <TestStoreSheet />
    </SafeAreaProvider>
  );
}
