import { StatusBar } from "expo-status-bar";
import { useEffect, type ReactElement } from "react";
import { I18nextProvider } from "react-i18next";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { expireSession } from "@/entities/session";
import { ApiProvider, QueryProvider } from "@/shared/api";
import { monitorDeviceState } from "@/shared/device";
import { i18n } from "@/shared/i18n";
import { ToastHost } from "@/shared/ui";
import { NavigationThemeProvider } from "./NavigationThemeProvider";
import { RootNavigator } from "./RootNavigator";

export function RootLayout(): ReactElement {
  useEffect(() => monitorDeviceState(), []);

  return (
    <GestureHandlerRootView>
      <StatusBar style="auto" />
      <I18nextProvider i18n={i18n}>
        <QueryProvider>
          <ApiProvider onSessionExpired={expireSession}>
            <NavigationThemeProvider>
              <RootNavigator />
            </NavigationThemeProvider>
          </ApiProvider>
        </QueryProvider>
      </I18nextProvider>
      <ToastHost />
    </GestureHandlerRootView>
  );
}
