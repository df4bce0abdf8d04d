import { compareAsc } from "date-fns/compareAsc";
import { format } from "date-fns/format";
import type { ReactElement } from "react";
import { formatTime } from "@/shared/i18n";
import { ListRow, ListSection, Text } from "@/shared/ui";
import { PanelSection } from "../../panel/PanelSection";
import { simulateNotificationTap, useScheduleStore } from "../adapters/browserReminders";

const MAX_ROW_COUNT = 4;

export function ReminderList(): ReactElement {
  const { mealReminders, uploadWarnings } = useScheduleStore();
  const notifications = [...mealReminders, ...uploadWarnings].sort((first, second) =>
    compareAsc(first.triggerTime, second.triggerTime),
  );

  if (notifications.length === 0) {
    return (
      <PanelSection title="Reminders">
        <Text color="muted">None scheduled.</Text>
      </PanelSection>
    );
  }
  return (
    <PanelSection title="Reminders">
      <Text color="muted">{notifications.length} scheduled. These come next; tap one to open its meal.</Text>
      <ListSection>
        {notifications.slice(0, MAX_ROW_COUNT).map(notification => (
          <ListRow
            key={notification.id}
            title={notification.title}
            subtitle={`${format(notification.triggerTime, "EEE, MMM d")}, ${formatTime(notification.triggerTime)}`}
            onPress={() => simulateNotificationTap(notification)}
          />
        ))}
      </ListSection>
    </PanelSection>
  );
}
