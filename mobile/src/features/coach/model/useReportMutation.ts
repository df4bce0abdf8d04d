import { useMutation, useQueryClient, type UseMutationResult } from "@tanstack/react-query";
import type { MessageReportCreation } from "@triplate/contract";
import { useApiClient } from "@/shared/api";
import { markMessageReported } from "./historyQuery";

export function useReportMutation(messageId: string): UseMutationResult<unknown, Error, MessageReportCreation> {
  const api = useApiClient();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (report: MessageReportCreation) => api.post(`/coach/messages/${messageId}/report`, report),
    onSuccess: () => markMessageReported(queryClient, messageId),
  });
}
