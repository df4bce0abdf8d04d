import { Image } from "expo-image";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View, type StyleProp, type ViewStyle } from "react-native";
import { createThemedStyles } from "@/shared/theme";
import { Icon } from "@/shared/ui";
import { useClipThumbnail } from "../model/useClipThumbnail";

interface ClipThumbnailProps {
  clipId: string;
  /** Sets the size. */
  style: StyleProp<ViewStyle>;
}

export function ClipThumbnail({ clipId, style }: ClipThumbnailProps): ReactElement {
  const { t } = useTranslation("capture");
  const styles = useStyles();
  const uri = useClipThumbnail(clipId);
  return (
    <View style={[styles.frame, style]}>
      {uri ? (
        <Image
          accessible
          alt={t("thumbnailLabel")}
          source={{ uri }}
          cachePolicy="none"
          style={StyleSheet.absoluteFill}
        />
      ) : (
        <Icon name="videocam-outline" size={24} color="muted" />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  frame: {
    alignItems: "center",
    justifyContent: "center",
    overflow: "hidden",
    backgroundColor: colors.surfaceMuted,
  },
}));
