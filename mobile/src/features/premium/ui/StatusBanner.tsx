import { useEffect, type ComponentProps, type ReactElement } from "react";
import { AccessibilityInfo } from "react-native";
import { Banner } from "@/shared/ui";

/** A Banner that screen readers announce, because it appears without moving their focus. */
export function StatusBanner(props: ComponentProps<typeof Banner>): ReactElement {
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(props.message);
  }, [props.message]);
  return <Banner {...props} />;
}
