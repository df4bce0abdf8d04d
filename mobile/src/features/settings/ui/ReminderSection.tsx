import { MEAL_SLOTS, type Settings } from "@triplate/contract";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, Switch, View } from "react-native";
import { usePermission } from "@/shared/device";
import { useServices } from "@/shared/services";
import { spacing, useTheme } from "@/shared/theme";
import { Banner, ListRow, ListSection } from "@/shared/ui";

interface ReminderSectionProps {
  remindersOn: Settings["remindersOn"];
  onChange: (remindersOn: Settings["remindersOn"]) => void;
}

export function ReminderSection({ remindersOn, onChange }: ReminderSectionProps): ReactElement {
  const { t } = useTranslation(["settings", "common"]);
  const { colors } = useTheme();
  const { state: permissionState } = usePermission(useServices().reminders);
  const isPermitted = permissionState === "granted";

  return (
    <ListSection title={t("reminders.title")}>
      {permissionState !== undefined && !isPermitted && <PermissionNotice />}
      {MEAL_SLOTS.map(slot => {
        const slotName = t(`common:slots.${slot}`);
        const isOn = isPermitted && remindersOn[slot];
        return (
          <View key={slot} style={!isPermitted && styles.disabledRow}>
            <ListRow
              icon={isOn ? "notifications-outline" : "notifications-off-outline"}
              title={slotName}
              trailing={
                <Switch
                  accessibilityLabel={t("reminders.switchLabel", { slot: slotName })}
                  value={isOn}
                  disabled={!isPermitted}
                  onValueChange={value => onChange({ ...remindersOn, [slot]: value })}
                  trackColor={{ true: colors.secondary, false: colors.borderStrong }}
                  thumbColor="white"
                  style={styles.switch}
                />
              }
            />
          </View>
        );
      })}
    </ListSection>
  );
}

function PermissionNotice(): ReactElement {
  const { t } = useTranslation(["settings", "common"]);
  const { reminders, openSettings } = useServices();
  const { state, requestPermission } = usePermission(reminders);
  return (
    <View style={styles.notice}>
      {state === "blocked" ? (
        <Banner
          message={t("reminders.blocked")}
          action={{ label: t("common:actions.openSettings"), onPress: openSettings }}
        />
      ) : (
        <Banner
          message={t("reminders.notAllowed")}
          action={{ label: t("reminders.allow"), onPress: requestPermission }}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  disabledRow: { opacity: 0.6 },
  notice: { padding: spacing.sm },
  // On iOS, Switch defaults to alignSelf: flex-start.
  switch: { alignSelf: "center" },
});
