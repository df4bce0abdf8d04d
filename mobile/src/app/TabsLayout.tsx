import { Tabs } from "expo-router/js-tabs";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { typography, useTheme } from "@/shared/theme";
import { Icon } from "@/shared/ui";

const TAB_BAR_HEIGHT = 56;

const TABS = [
  { routeName: "index", titleKey: "today", icon: "restaurant" },
  { routeName: "plan", titleKey: "plan", icon: "calendar" },
  { routeName: "streak", titleKey: "streak", icon: "flame" },
  { routeName: "coach", titleKey: "coach", icon: "chatbubble-ellipses" },
] as const;

export function TabsLayout(): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  return (
    <Tabs
      screenOptions={{
        headerShown: false,
        tabBarInactiveTintColor: colors.textMuted,
        tabBarStyle: { height: TAB_BAR_HEIGHT + insets.bottom },
        tabBarLabelStyle: typography.micro,
      }}
    >
      {TABS.map(({ routeName, titleKey, icon }) => (
        <Tabs.Screen
          key={routeName}
          name={routeName}
          options={{
            title: t(`tabs.${titleKey}`),
            tabBarIcon: ({ focused, color, size }) => (
              <Icon name={focused ? icon : `${icon}-outline`} size={size} style={{ color }} />
            ),
          }}
        />
      ))}
    </Tabs>
  );
}
