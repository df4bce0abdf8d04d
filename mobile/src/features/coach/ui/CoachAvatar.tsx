import { Image } from "expo-image";
import type { ReactElement } from "react";

export function CoachAvatar({ size }: { size: number }): ReactElement {
  return <Image alt="" source={require("@/assets/coach.png")} style={{ width: size, height: size }} />;
}
