import type { PropsWithChildren, ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import Animated, { useAnimatedProps, useDerivedValue, withTiming } from "react-native-reanimated";
import Svg, { Path } from "react-native-svg";
import { useTheme } from "../theme";

const VIEW_BOX_SIZE = 100;
const CENTER = VIEW_BOX_SIZE / 2;
const STROKE_WIDTH = 9;
const RADIUS = CENTER - STROKE_WIDTH / 2;
const SECTOR_ANGLE = (2 * Math.PI) / 3;
const GAP_ANGLE = 0.36;
const ARC_LENGTH = RADIUS * (SECTOR_ANGLE - GAP_ANGLE);
const FILL_DURATION_MS = 600;

const AnimatedPath = Animated.createAnimatedComponent(Path);

interface PlateRimProps extends PropsWithChildren {
  size: number;
  /** Breakfast, lunch and dinner, clockwise from the top. */
  filledArcs: readonly boolean[];
  color?: string;
}

export function PlateRim({ size, filledArcs, color, children }: PlateRimProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={[styles.container, { width: size, height: size }]}>
      <View aria-hidden style={StyleSheet.absoluteFill}>
        <Svg width={size} height={size} viewBox={`0 0 ${VIEW_BOX_SIZE} ${VIEW_BOX_SIZE}`}>
          {filledArcs.map((isFilled, index) => (
            <Arc key={index} index={index} isFilled={isFilled} color={color ?? colors.brand} />
          ))}
        </Svg>
      </View>
      {children}
    </View>
  );
}

function Arc({ index, isFilled, color }: { index: number; isFilled: boolean; color: string }): ReactElement {
  const { colors } = useTheme();
  const progress = useDerivedValue(() => withTiming(isFilled ? 1 : 0, { duration: FILL_DURATION_MS }));
  const animatedProps = useAnimatedProps(() => ({
    strokeDashoffset: ARC_LENGTH * (1 - progress.get()),
    // A dash of zero length still draws its round cap.
    strokeOpacity: progress.get() > 0 ? 1 : 0,
  }));
  const start = formatRimPoint(index * SECTOR_ANGLE + GAP_ANGLE / 2);
  const end = formatRimPoint((index + 1) * SECTOR_ANGLE - GAP_ANGLE / 2);
  const pathProps = {
    d: `M ${start} A ${RADIUS} ${RADIUS} 0 0 1 ${end}`,
    fill: "none",
    strokeWidth: STROKE_WIDTH,
    strokeLinecap: "round",
  } as const;

  return (
    <>
      <Path {...pathProps} stroke={colors.border} />
      <AnimatedPath
        {...pathProps}
        stroke={color}
        strokeDasharray={[ARC_LENGTH, ARC_LENGTH]}
        animatedProps={animatedProps}
      />
    </>
  );
}

/** `angle` is in radians, clockwise from the top. */
function formatRimPoint(angle: number): string {
  return `${CENTER + RADIUS * Math.sin(angle)} ${CENTER - RADIUS * Math.cos(angle)}`;
}

const styles = StyleSheet.create({
  container: { alignItems: "center", justifyContent: "center" },
});
