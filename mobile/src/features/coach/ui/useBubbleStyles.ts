import { createThemedStyles, MIN_TOUCH_SIZE, radius, spacing } from "@/shared/theme";

const bubble = {
  maxWidth: "86%",
  minHeight: MIN_TOUCH_SIZE,
  paddingHorizontal: spacing.lg,
  paddingVertical: spacing.md,
  borderRadius: radius.lg,
} as const;

export const useBubbleStyles = createThemedStyles(({ colors }) => ({
  row: { gap: spacing.xs, paddingTop: spacing.sm },
  coachBubble: {
    ...bubble,
    alignSelf: "flex-start",
    borderBottomStartRadius: spacing.xs,
    backgroundColor: colors.surface,
  },
  userBubble: {
    ...bubble,
    alignSelf: "flex-end",
    borderBottomEndRadius: spacing.xs,
    backgroundColor: colors.secondary,
  },
  userText: { color: colors.onSecondary },
}));
