import { useCallback, type RefCallback } from "react";

/** Returns a ref that sets the element's `src` to an object URL, and revokes the URL on unmount. */
export function useBlobSource(blob: Blob): RefCallback<HTMLElement> {
  return useCallback(
    (element: HTMLElement) => {
      const url = URL.createObjectURL(blob);
      element.setAttribute("src", url);
      return () => URL.revokeObjectURL(url);
    },
    [blob],
  );
}
