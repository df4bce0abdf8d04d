import type { ReactElement } from "react";
import { ActivityIndicator, useWindowDimensions, View } from "react-native";
import { createThemedStyles, radius, useTheme, type Tone } from "@/shared/theme";
import { IconBadge, PlateRim, type IconName } from "@/shared/ui";
import { isDayHeld, type MealResult } from "../model/useMealResult";
import { ClipPreview } from "./ClipPreview";
import { Confetti } from "./Confetti";

const CLIP_TO_RIM_RATIO = 0.76;
const BADGE_SIZE = 40;
const BADGE_BORDER_WIDTH = 4;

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
  const size = usePlateSize();
  const isHeld = isDayHeld(result);

  return (
    <View style={styles.container}>
      {isHeld && <Confetti startRadius={size / 2} />}
      <PlateRim size={size} filledArcs={result.doneSlots} color={isHeld ? colors.tones.success.foreground : undefined}>
        <ClipPreview key={result.clip.id} clipId={result.clip.id} size={size * CLIP_TO_RIM_RATIO} />
      </PlateRim>
      <View aria-hidden style={styles.badge}>
        {result.status === "checking" ? (
          <ActivityIndicator color={colors.secondary} />
        ) : (
          <IconBadge size={BADGE_SIZE} {...STATUS_BADGES[result.status]} />
        )}
      </View>
    </View>
  );
}

/** The height that the header, the summary and three buttons need, so that the verdict shows without scrolling. */
const RESERVED_HEIGHT = 450;
const MIN_PLATE_SIZE = 112;

function usePlateSize(): number {
  const { width, height } = useWindowDimensions();
  return Math.round(Math.max(MIN_PLATE_SIZE, Math.min(width * 0.66, height - RESERVED_HEIGHT)));
}

const useStyles = createThemedStyles(({ colors }) => ({
  container: { alignSelf: "center", alignItems: "center", justifyContent: "center" },
  badge: {
    position: "absolute",
    bottom: -2 * BADGE_BORDER_WIDTH,
    width: BADGE_SIZE + 2 * BADGE_BORDER_WIDTH,
    height: BADGE_SIZE + 2 * BADGE_BORDER_WIDTH,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radius.full,
    backgroundColor: colors.background,
  },
}));
