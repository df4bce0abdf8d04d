import { useMutation, type UseMutationResult } from "@tanstack/react-query";
import { useCalendar } from "@/entities/day";
import { getErrorMessage, useApiClient } from "@/shared/api";
import { useServices } from "@/shared/services";
import { showToast } from "@/shared/ui";

// A history of several years is tens of megabytes.
const EXPORT_TIMEOUT_MS = 180_000;

export function useDataExport(): UseMutationResult<void, Error, void> {
  const api = useApiClient();
  const { fileSharing } = useServices();
  const { today } = useCalendar();
  return useMutation({
    mutationFn: async () => {
      const response = await api.get<string>("/export", { responseType: "text", timeout: EXPORT_TIMEOUT_MS });
      await fileSharing.shareJsonFile(`triplate-export-${today}.json`, response.data);
    },
    onError: error => showToast(getErrorMessage(error), "danger"),
  });
}
