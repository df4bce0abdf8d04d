import { useEffect, useState, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { useReducedMotion } from "react-native-reanimated";
import { ClipPlayer, ClipThumbnail } from "@/entities/clip";
import { useServices } from "@/shared/services";
import { createThemedStyles, radius } from "@/shared/theme";

interface ClipPreviewProps {
  clipId: string;
  size: number;
}

/** Plays the clip when this device has its file, and otherwise shows the server's thumbnail. */
export function ClipPreview({ clipId, size }: ClipPreviewProps): ReactElement {
  const styles = useStyles();
  const { clipFiles } = useServices();
  const isMotionReduced = useReducedMotion();
  const [localUri, setLocalUri] = useState<string | null>();

  useEffect(() => {
    void clipFiles.getClipUri(clipId).then(setLocalUri);
  }, [clipFiles, clipId]);

  return (
    <View style={[styles.frame, { width: size, height: size }]}>
      {typeof localUri === "string" && <ClipPlayer uri={localUri} shouldPlay={!isMotionReduced} />}
      {localUri === null && <ClipThumbnail clipId={clipId} style={StyleSheet.absoluteFill} />}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  frame: { overflow: "hidden", borderRadius: radius.full, backgroundColor: colors.surfaceMuted },
}));
