import type { ReactElement } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { Circle as ProgressCircle } from "react-native-progress";
import { Circle, Svg } from "react-native-svg";
import { cameraColors, radius } from "@/shared/theme";
import { Icon, Text } from "@/shared/ui";
import { useCountdown } from "../model/useCountdown";

const RING_WIDTH = 8;
const ARC_GAP_LENGTH = 24;
const DIMMED_OPACITY = 0.4;
const COUNTER_SIZE = 48;

/** Three arcs, one for each second, centered on the video frame. */
export function PlateGuide({ isRecording }: { isRecording: boolean }): ReactElement {
  const { width, height } = useWindowDimensions();
  const diameter = Math.round(Math.min(width * 0.88, height * 0.45));
  const center = diameter / 2;
  const arcRadius = center - RING_WIDTH / 2;
  const sectorLength = (2 * Math.PI * arcRadius) / 3;

  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.container]}>
      {/* A stroke as wide as the screen is tall dims everything outside the ring. */}
      <Svg width="100%" height="100%" style={StyleSheet.absoluteFill}>
        <Circle
          cx="50%"
          cy="50%"
          r={(diameter + height) / 2 - RING_WIDTH}
          fill="none"
          stroke={cameraColors.background}
          strokeOpacity={DIMMED_OPACITY}
          strokeWidth={height}
        />
      </Svg>
      <View style={styles.ring}>
        <Svg width={diameter} height={diameter} style={styles.arcs}>
          <Circle
            cx={center}
            cy={center}
            r={arcRadius}
            fill="none"
            stroke={cameraColors.foreground}
            strokeOpacity={isRecording ? DIMMED_OPACITY : 1}
            strokeWidth={RING_WIDTH / 2}
            strokeLinecap="round"
            strokeDasharray={[sectorLength - ARC_GAP_LENGTH, ARC_GAP_LENGTH]}
            strokeDashoffset={sectorLength - ARC_GAP_LENGTH / 2}
          />
        </Svg>
        {isRecording && <CountdownRing diameter={diameter} />}
      </View>
    </View>
  );
}

// The countdown is drawn on the guide, because the user's thumb covers the record button.
function CountdownRing({ diameter }: { diameter: number }): ReactElement {
  const { progress, remainingSeconds } = useCountdown();
  return (
    <>
      <ProgressCircle
        size={diameter}
        progress={progress}
        animated={false}
        thickness={RING_WIDTH}
        borderWidth={0}
        strokeCap="round"
        fill="none"
        color={cameraColors.foreground}
        style={StyleSheet.absoluteFill}
      />
      <View style={styles.counter}>
        {remainingSeconds > 0 ? (
          <Text variant="title" allowFontScaling={false}>
            {remainingSeconds}
          </Text>
        ) : (
          <Icon name="checkmark" size={26} />
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: "center", justifyContent: "center", overflow: "hidden", pointerEvents: "none" },
  ring: { alignItems: "center" },
  arcs: { transform: [{ rotate: "-90deg" }] },
  counter: {
    position: "absolute",
    top: (RING_WIDTH - COUNTER_SIZE) / 2,
    width: COUNTER_SIZE,
    height: COUNTER_SIZE,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radius.full,
    backgroundColor: cameraColors.background,
  },
});
