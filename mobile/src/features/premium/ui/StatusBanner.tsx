import type { ComponentProps, ReactElement } from "react";
import { useAnnouncement } from "@/shared/accessibility";
import { Banner } from "@/shared/ui";

/** A Banner that screen readers announce, because it appears without moving their focus. */
export function StatusBanner(props: ComponentProps<typeof Banner>): ReactElement {
  useAnnouncement(props.message);
  return <Banner {...props} />;
}
