import { useEffect, type ReactElement } from "react";
import { StyleSheet } from "react-native";
import Animated, {
  Easing,
  interpolate,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
  type SharedValue,
} from "react-native-reanimated";
import { radius, useTheme } from "@/shared/theme";

const PARTICLES_PER_COLOR = 9;
const DURATION_MS = 1800;
const DISTANCE_STEP = 22;

/** One burst from a circle of `startRadius`. With reduced motion, Reanimated skips to its invisible end. */
export function Confetti({ startRadius }: { startRadius: number }): ReactElement[] {
  const { colors } = useTheme();
  const progress = useSharedValue(0);
  const particleColors = [colors.brand, colors.secondary, colors.tones.success.foreground];

  useEffect(() => {
    progress.set(withTiming(1, { duration: DURATION_MS, easing: Easing.out(Easing.quad) }));
  }, [progress]);

  return particleColors.flatMap((color, colorIndex) =>
    Array.from({ length: PARTICLES_PER_COLOR }, (_, index) => (
      <Particle
        key={`${colorIndex}-${index}`}
        color={color}
        angleDegrees={(360 / PARTICLES_PER_COLOR) * (index + colorIndex / particleColors.length)}
        startRadius={startRadius}
        distance={DISTANCE_STEP * (particleColors.length - colorIndex)}
        progress={progress}
      />
    )),
  );
}

interface ParticleProps {
  color: string;
  angleDegrees: number;
  startRadius: number;
  distance: number;
  progress: SharedValue<number>;
}

function Particle({ color, angleDegrees, startRadius, distance, progress }: ParticleProps): ReactElement {
  const animatedStyle = useAnimatedStyle(() => ({
    opacity: interpolate(progress.get(), [0, 0.9, 1], [1, 1, 0]),
    transform: [{ rotate: `${angleDegrees}deg` }, { translateY: -startRadius - distance * progress.get() }],
  }));
  return <Animated.View style={[styles.particle, { backgroundColor: color }, animatedStyle]} />;
}

const styles = StyleSheet.create({
  particle: { position: "absolute", width: 6, height: 14, borderRadius: radius.full },
});
