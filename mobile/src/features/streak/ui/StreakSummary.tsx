import type { StreakStats } from "@triplate/contract";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { radius, spacing, useTheme } from "@/shared/theme";
import { Icon, Text } from "@/shared/ui";

const STAT_TILES = [
  { stat: "current", icon: "flame", tone: "accent" },
  { stat: "longest", icon: "trophy", tone: "info" },
] as const;

export function StreakSummary({ stats }: { stats: StreakStats }): ReactElement {
  const { t } = useTranslation("streak");
  const { colors } = useTheme();
  return (
    <>
      <View style={styles.tiles}>
        {STAT_TILES.map(({ stat, icon, tone }) => {
          const dayCount = t("dayCount", { count: stats[stat] });
          return (
            <View
              key={stat}
              style={[styles.tile, { backgroundColor: colors.tones[tone].background }]}
              accessible
              aria-label={`${t(stat)}: ${dayCount}`}
            >
              <Icon name={icon} color={tone} />
              <Text variant="title">{dayCount}</Text>
              <Text variant="label" color={tone}>
                {t(stat)}
              </Text>
            </View>
          );
        })}
      </View>
      {stats.current === 0 && <Text color="muted">{t("startHint")}</Text>}
    </>
  );
}

const styles = StyleSheet.create({
  tiles: { flexDirection: "row", gap: spacing.md },
  tile: { flex: 1, padding: spacing.lg, borderRadius: radius.lg },
});
