import { useVideoPlayer, VideoView, type VideoPlayer } from "expo-video";
import { useEffect, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useIsForeground } from "@/shared/device";

function configurePlayer(player: VideoPlayer): void {
  player.loop = true;
  player.muted = true;
  player.audioMixingMode = "mixWithOthers";
  player.keepScreenOnWhilePlaying = false;
}

interface ClipPlayerProps {
  uri: string;
  /** When false, the player shows the first frame. */
  shouldPlay?: boolean;
}

/** Fills its parent with a looping local video. */
export function ClipPlayer({ uri, shouldPlay = true }: ClipPlayerProps): ReactElement {
  const { t } = useTranslation("capture");
  const player = useVideoPlayer(uri, configurePlayer);
  const isForeground = useIsForeground();

  // The player pauses in the background and does not resume by itself.
  useEffect(() => {
    if (shouldPlay && isForeground) player.play();
  }, [player, shouldPlay, isForeground]);

  return (
    <View accessible role="img" aria-label={t("clipLabel")} style={StyleSheet.absoluteFill}>
      {/* Android's default SurfaceView ignores the rounded corners of its parent. */}
      <VideoView
        player={player}
        surfaceType="textureView"
        contentFit="cover"
        nativeControls={false}
        allowsVideoFrameAnalysis={false}
        style={styles.video}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  video: { width: "100%", height: "100%" },
});
