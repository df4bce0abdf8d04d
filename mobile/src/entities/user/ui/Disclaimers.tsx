import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { spacing } from "@/shared/theme";
import { Card, IconBadge, Text } from "@/shared/ui";

const DISCLAIMERS = [
  { key: "medical", icon: "medkit-outline" },
  { key: "check", icon: "scan-outline" },
  { key: "coach", icon: "chatbubble-ellipses-outline" },
] as const;

export function Disclaimers(): ReactElement {
  const { t } = useTranslation();
  return (
    <Card style={styles.card}>
      {DISCLAIMERS.map(({ key, icon }) => (
        <View key={key} accessible style={styles.row}>
          <IconBadge icon={icon} tone="info" size={40} />
          <View style={styles.texts}>
            <Text variant="bodyStrong">{t(`disclaimers.${key}.title`)}</Text>
            <Text variant="caption" color="muted">
              {t(`disclaimers.${key}.message`)}
            </Text>
          </View>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.lg },
  row: { flexDirection: "row", gap: spacing.md },
  texts: { flex: 1, gap: spacing.xs },
});
