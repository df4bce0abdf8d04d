import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { spacing } from "@/shared/theme";
import { IconBadge, PlateRim, Text } from "@/shared/ui";

export function WelcomeHero(): ReactElement {
  const { t } = useTranslation("welcome");
  return (
    <View style={styles.hero}>
      <PlateRim size={144} filledArcs={[true, true, true]}>
        <IconBadge icon="restaurant" size={96} />
      </PlateRim>
      <Text role="heading" variant="display">
        {t("appName")}
      </Text>
      <Text color="muted" align="center">
        {t("tagline")}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  hero: { flexGrow: 1, alignItems: "center", justifyContent: "center", gap: spacing.md, padding: spacing.lg },
});
