import { Image } from "expo-image";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { spacing } from "@/shared/theme";
import { PlateRim, Text } from "@/shared/ui";

const MIN_RIM_SIZE = 96;
const MAX_RIM_SIZE = 272;
// The height of the titles, the provider buttons, the form and the safe areas.
const RESERVED_HEIGHT = 520;

export function WelcomeHero(): ReactElement {
  const { t } = useTranslation("welcome");
  const { height } = useWindowDimensions();
  const rimSize = Math.min(Math.max(height - RESERVED_HEIGHT, MIN_RIM_SIZE), MAX_RIM_SIZE);

  return (
    <View style={styles.hero}>
      <PlateRim size={rimSize} filledArcs={[true, true, true]} strokePercent={4}>
        <Image aria-hidden source={require("@/assets/three-plates.png")} style={styles.plates} />
      </PlateRim>
      <Text role="heading" variant="display" style={styles.name}>
        {t("appName")}
      </Text>
      <Text color="muted" align="center">
        {t("tagline")}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  hero: { flexGrow: 1, alignItems: "center", justifyContent: "center", gap: spacing.xs },
  plates: { width: "86%", aspectRatio: 1 },
  name: { marginTop: spacing.md },
});
