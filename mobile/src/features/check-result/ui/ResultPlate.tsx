import type { ReactElement } from "react";
import { ActivityIndicator, useWindowDimensions, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { createThemedStyles, radius, spacing, useTheme, type Tone } from "@/shared/theme";
import { IconBadge, PlateRim, type IconName } from "@/shared/ui";
import { isDayHeld, type MealResult } from "../model/useMealResult";
import { ClipPreview } from "./ClipPreview";
import { Confetti } from "./Confetti";

const CLIP_TO_RIM_RATIO = 0.76;
const BADGE_SIZE = 48;
const MIN_PLATE_SIZE = 112;
/** The height that the header, the summary and three buttons need, so that the verdict shows without scrolling. */
const RESERVED_HEIGHT = 470;

const STATUS_BADGES: Record<Exclude<MealResult["status"], "checking">, { icon: IconName; tone: Tone }> = {
  uploading: { icon: "arrow-up", tone: "info" },
  waiting: { icon: "cloud-offline", tone: "warning" },
  rejected: { icon: "alert", tone: "danger" },
  done: { icon: "checkmark-sharp", tone: "success" },
  failed: { icon: "help", tone: "warning" },
  under_review: { icon: "eye", tone: "info" },
};

/** The clip inside the day's three arcs. It stays mounted across statuses, so a pass animates its arc. */
export function ResultPlate({ result }: { result: MealResult }): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const { size, marginTop } = usePlateLayout();
  const isHeld = isDayHeld(result);

  return (
    <View style={[styles.container, { marginTop }]}>
      {isHeld && <Confetti startRadius={size / 2} />}
      <PlateRim size={size} filledArcs={result.doneSlots} color={isHeld ? colors.tones.success.foreground : undefined}>
        <ClipPreview key={result.clip.id} clipId={result.clip.id} size={size * CLIP_TO_RIM_RATIO} />
      </PlateRim>
      <View aria-hidden style={styles.badge}>
        {result.status === "checking" ? (
          <ActivityIndicator color={colors.secondary} />
        ) : (
          <IconBadge size={BADGE_SIZE - spacing.sm} {...STATUS_BADGES[result.status]} />
        )}
      </View>
    </View>
  );
}

/** Depends only on the window, so the plate stays in place while the text and buttons below it change. */
function usePlateLayout(): { size: number; marginTop: number } {
  const { width, height } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const availableHeight = Math.max(MIN_PLATE_SIZE, height - insets.top - insets.bottom - RESERVED_HEIGHT);
  const size = Math.round(Math.min(width * 0.66, availableHeight));
  return { size, marginTop: (availableHeight - size) / 2 };
}

const useStyles = createThemedStyles(({ colors }) => ({
  container: { alignSelf: "center", alignItems: "center", justifyContent: "center" },
  // Centered on the rim's lower right gap, where it covers no arc.
  badge: {
    position: "absolute",
    top: "73%",
    left: "89.5%",
    margin: -BADGE_SIZE / 2,
    width: BADGE_SIZE,
    height: BADGE_SIZE,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radius.full,
    backgroundColor: colors.background,
  },
}));
