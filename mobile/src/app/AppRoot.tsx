import { ExpoRoot } from "expo-router";
import type { ReactElement } from "react";
import { ServicesContext, type AppServices } from "@/shared/services";

// Jest has no require.context, so the other providers are in RootLayout, where tests render them.
const routeContext = require.context("../../app", true, /\.tsx$/);

export function AppRoot({ services }: { services: AppServices }): ReactElement {
  return (
    <ServicesContext value={services}>
      <ExpoRoot context={routeContext} />
    </ServicesContext>
  );
}
