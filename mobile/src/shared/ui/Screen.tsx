import { useState, type PropsWithChildren, type ReactElement, type ReactNode } from "react";
import { KeyboardAvoidingView, RefreshControl, ScrollView, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useIsOnline } from "../device";
import { createThemedStyles, spacing, useTheme } from "../theme";
import { ScreenHeader, type ScreenHeaderProps } from "./ScreenHeader";

interface ScreenProps extends PropsWithChildren, ScreenHeaderProps {
  /** Pinned below the content and above the keyboard. */
  footer?: ReactNode;
  isScrollable?: boolean;
  /** The tab bar already covers the bottom inset. */
  isTab?: boolean;
  onRefresh?: () => Promise<unknown>;
}

export function Screen({
  children,
  footer,
  isScrollable = true,
  isTab = false,
  onRefresh,
  ...headerProps
}: ScreenProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const isOnline = useIsOnline();
  const [isRefreshing, setIsRefreshing] = useState(false);
  const bottomInset = isTab ? 0 : insets.bottom;

  function handleRefresh(): void {
    setIsRefreshing(true);
    void onRefresh?.().finally(() => setIsRefreshing(false));
  }

  return (
    // The keyboard covers the bottom inset, so the offset removes that inset from the added padding.
    <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={-bottomInset} style={styles.screen}>
      <View style={[styles.body, { paddingTop: insets.top, paddingBottom: bottomInset }]}>
        <ScreenHeader {...headerProps} />
        {isScrollable ? (
          <ScrollView
            contentContainerStyle={styles.content}
            keyboardShouldPersistTaps="handled"
            refreshControl={
              onRefresh && (
                <RefreshControl
                  refreshing={isRefreshing && isOnline}
                  onRefresh={handleRefresh}
                  tintColor={colors.textMuted}
                  colors={[colors.primary]}
                  progressBackgroundColor={colors.surface}
                />
              )
            }
          >
            {children}
          </ScrollView>
        ) : (
          <View style={styles.body}>{children}</View>
        )}
        {footer ? <View style={styles.footer}>{footer}</View> : null}
      </View>
    </KeyboardAvoidingView>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  body: { flex: 1 },
  content: { flexGrow: 1, gap: spacing.lg, padding: spacing.lg, paddingTop: spacing.sm },
  footer: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
}));
