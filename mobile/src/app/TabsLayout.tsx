import { Tabs } from "expo-router/js-tabs";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useTheme } from "@/shared/theme";
import { Icon } from "@/shared/ui";

const TABS = [
  { routeName: "index", titleKey: "today", icon: "restaurant" },
  { routeName: "plan", titleKey: "plan", icon: "calendar" },
  { routeName: "streak", titleKey: "streak", icon: "flame" },
  { routeName: "coach", titleKey: "coach", icon: "chatbubble-ellipses" },
] as const;

export function TabsLayout(): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <Tabs screenOptions={{ headerShown: false, tabBarInactiveTintColor: colors.textMuted }}>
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
