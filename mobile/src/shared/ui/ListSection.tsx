import { Children, Fragment, isValidElement, type PropsWithChildren, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { createThemedStyles, spacing } from "../theme";
import { Card } from "./Card";
import { Text } from "./Text";

export function ListSection({ title, children }: PropsWithChildren<{ title?: string }>): ReactElement {
  const styles = useStyles();
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <View style={styles.section}>
      {title !== undefined && (
        <Text role="heading" variant="label" color="muted" style={styles.title}>
          {title}
        </Text>
      )}
      <Card style={styles.card}>
        {rows.map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <View style={styles.divider} />}
            {row}
          </Fragment>
        ))}
      </Card>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  section: { gap: spacing.sm },
  title: { paddingHorizontal: spacing.xs },
  card: { gap: 0, padding: 0 },
  divider: { height: StyleSheet.hairlineWidth, marginStart: spacing.lg, backgroundColor: colors.border },
}));
