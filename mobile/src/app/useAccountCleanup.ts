import { useEffect } from "react";
import { useServices } from "@/shared/services";
import { subscribeToAccountReset } from "@/shared/storage";

/** Deletes the account's data that the adapters hold. A reset can also occur while signed out, at an account switch. */
export function useAccountCleanup(): void {
  const { clipFiles, fileSharing } = useServices();
  useEffect(
    () =>
      subscribeToAccountReset(() => {
        void clipFiles.deleteAllClips();
        void fileSharing.deleteSharedFiles();
      }),
    [clipFiles, fileSharing],
  );
}
