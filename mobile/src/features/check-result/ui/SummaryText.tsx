import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { useAnnouncement } from "@/shared/accessibility";
import { spacing } from "@/shared/theme";
import { Text } from "@/shared/ui";

interface SummaryTextProps {
  title: string;
  message?: string;
}

export function SummaryText({ title, message }: SummaryTextProps): ReactElement {
  useAnnouncement(title);
  return (
    <View style={styles.container}>
      <Text role="heading" variant="title" align="center">
        {title}
      </Text>
      {message !== undefined && (
        <Text color="muted" align="center">
          {message}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.xs, paddingHorizontal: spacing.sm },
});
