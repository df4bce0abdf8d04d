import { openURL } from "expo-linking";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useServices } from "../services";
import { MIN_TOUCH_SIZE, spacing } from "../theme";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

const LEGAL_PAGES = ["terms", "privacy"] as const;

export function LegalLinks(): ReactElement {
  const { t } = useTranslation();
  const { apiBaseUrl } = useServices();
  return (
    <View style={styles.links}>
      {LEGAL_PAGES.map(page => (
        <Touchable key={page} role="link" onPress={() => void openURL(`${apiBaseUrl}/${page}`)} style={styles.link}>
          <Text variant="caption" color="muted" style={styles.label}>
            {t(`legal.${page}`)}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  links: { flexDirection: "row", flexWrap: "wrap", justifyContent: "center", columnGap: spacing.xl },
  link: { minHeight: MIN_TOUCH_SIZE, justifyContent: "center" },
  label: { textDecorationLine: "underline" },
});
