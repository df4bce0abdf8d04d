import { useMutation, useQuery, type UseMutationResult, type UseQueryResult } from "@tanstack/react-query";
import { reportQueueItemSchema, type ReportQueueItem } from "@triplate/contract";
import { sendAuthorizedRequest } from "../../shared/api";
import { QUEUE_POLL_INTERVAL_MS, removeQueueItem } from "../../shared/queryClient";

const REPORTS_QUERY_KEY = ["reports"];

export function useOpenReportsQuery(): UseQueryResult<ReportQueueItem[]> {
  return useQuery({
    queryKey: REPORTS_QUERY_KEY,
    queryFn: async () => reportQueueItemSchema.array().parse(await sendAuthorizedRequest({ url: "/coach/reports" })),
    refetchInterval: QUEUE_POLL_INTERVAL_MS,
  });
}

export function useCloseReportMutation(reportId: string): UseMutationResult<unknown, Error, void> {
  return useMutation({
    mutationFn: () => sendAuthorizedRequest({ method: "POST", url: `/coach/reports/${reportId}/close` }),
    onSuccess: () => removeQueueItem(REPORTS_QUERY_KEY, reportId),
  });
}
