import type { PropsWithChildren, ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, View } from "react-native";
import Animated, { SlideInDown } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { createThemedStyles, radius, spacing } from "../theme";
import { IconButton } from "./IconButton";
import { Overlay } from "./Overlay";
import { Text } from "./Text";

interface BottomSheetProps extends PropsWithChildren {
  isVisible: boolean;
  title: string;
  /** When false, the sheet takes the full height and its children provide their own list. */
  isScrollable?: boolean;
  onClose: () => void;
}

export function BottomSheet({
  isVisible,
  title,
  isScrollable = true,
  onClose,
  children,
}: BottomSheetProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <Overlay isVisible={isVisible} alignment="flex-end" onClose={onClose}>
      <Animated.View
        entering={SlideInDown}
        style={[styles.sheet, !isScrollable && styles.fullHeight, { paddingBottom: insets.bottom }]}
      >
        <View style={styles.header}>
          <Text role="heading" variant="title" style={styles.title}>
            {title}
          </Text>
          <IconButton icon="close" variant="filled" label={t("actions.close")} onPress={onClose} />
        </View>
        {isScrollable ? (
          <ScrollView
            alwaysBounceVertical={false}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.content}
          >
            {children}
          </ScrollView>
        ) : (
          children
        )}
      </Animated.View>
    </Overlay>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  sheet: {
    flexShrink: 1,
    borderTopLeftRadius: radius.lg,
    borderTopRightRadius: radius.lg,
    backgroundColor: colors.surface,
  },
  fullHeight: { flex: 1 },
  header: { flexDirection: "row", alignItems: "center", gap: spacing.md, padding: spacing.lg },
  title: { flex: 1 },
  content: { gap: spacing.lg, padding: spacing.lg, paddingTop: 0 },
}));
