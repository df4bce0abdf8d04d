import type { PropsWithChildren, ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import Animated, { useAnimatedProps, useDerivedValue, withTiming } from "react-native-reanimated";
import Svg, { Path } from "react-native-svg";
import { useTheme } from "../theme";

const VIEW_BOX_SIZE = 100;
const CENTER = VIEW_BOX_SIZE / 2;
const SECTOR_ANGLE = (2 * Math.PI) / 3;
const GAP_TO_STROKE_RATIO = 1.8;
const FILL_DURATION_MS = 600;

const AnimatedPath = Animated.createAnimatedComponent(Path);

interface PlateRimProps extends PropsWithChildren {
  size: number;
  /** Breakfast, lunch and dinner, clockwise from the top. */
  filledArcs: readonly boolean[];
  color?: string;
  /** The stroke width as a percentage of `size`. */
  strokePercent?: number;
}

interface ArcProps {
  index: number;
  isFilled: boolean;
  color: string;
  strokeWidth: number;
}

export function PlateRim({ size, filledArcs, color, strokePercent = 9, children }: PlateRimProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={[styles.container, { width: size, height: size }]}>
      <View aria-hidden style={StyleSheet.absoluteFill}>
        <Svg width={size} height={size} viewBox={`0 0 ${VIEW_BOX_SIZE} ${VIEW_BOX_SIZE}`}>
          {filledArcs.map((isFilled, index) => (
            <Arc
              key={index}
              index={index}
              isFilled={isFilled}
              color={color ?? colors.brand}
              strokeWidth={strokePercent}
            />
          ))}
        </Svg>
      </View>
      {children}
    </View>
  );
}

function Arc({ index, isFilled, color, strokeWidth }: ArcProps): ReactElement {
  const { colors } = useTheme();
  const radius = CENTER - strokeWidth / 2;
  const gapAngle = (GAP_TO_STROKE_RATIO * strokeWidth) / radius;
  const arcLength = radius * (SECTOR_ANGLE - gapAngle);
  const progress = useDerivedValue(() => withTiming(isFilled ? 1 : 0, { duration: FILL_DURATION_MS }));
  const animatedProps = useAnimatedProps(() => ({
    strokeDashoffset: arcLength * (1 - progress.get()),
    // A dash of zero length still draws its round cap.
    strokeOpacity: progress.get() > 0 ? 1 : 0,
  }));
  const start = formatRimPoint(index * SECTOR_ANGLE + gapAngle / 2, radius);
  const end = formatRimPoint((index + 1) * SECTOR_ANGLE - gapAngle / 2, radius);
  const pathProps = {
    d: `M ${start} A ${radius} ${radius} 0 0 1 ${end}`,
    fill: "none",
    strokeWidth,
    strokeLinecap: "round",
  } as const;

  return (
    <>
      <Path {...pathProps} stroke={colors.border} />
      <AnimatedPath
        {...pathProps}
        stroke={color}
        strokeDasharray={[arcLength, arcLength]}
        animatedProps={animatedProps}
      />
    </>
  );
}

/** `angle` is in radians, clockwise from the top. */
function formatRimPoint(angle: number, radius: number): string {
  return `${CENTER + radius * Math.sin(angle)} ${CENTER - radius * Math.cos(angle)}`;
}

const styles = StyleSheet.create({
  container: { alignItems: "center", justifyContent: "center" },
});
