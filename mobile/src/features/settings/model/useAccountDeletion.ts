import { useMutation, type UseMutationResult } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";
import { useSessionActions } from "@/entities/session";
import { useApiClient } from "@/shared/api";
import { showToast } from "@/shared/ui";

export function useAccountDeletion(): UseMutationResult<unknown, Error, void> {
  const { t } = useTranslation("settings");
  const api = useApiClient();
  const { signOut } = useSessionActions();
  return useMutation({
    mutationFn: () => api.delete("/me"),
    onSuccess: () => {
      signOut();
      showToast(t("deletion.success"), "success");
    },
  });
}
