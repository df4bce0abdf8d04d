import { useQuery, type UseQueryResult } from "@tanstack/react-query";
import { addDaysToDate, nutritionSummarySchema, type LocalDate, type NutritionDay } from "@triplate/contract";
import { hasProblemCode, USER_QUERY_KEY, useApiClient } from "@/shared/api";

/** Fetches the `dayCount` days that end on `today`, oldest first. */
export function useNutritionQuery(today: LocalDate, dayCount: number): UseQueryResult<NutritionDay[]> {
  const api = useApiClient();
  const range = { from: addDaysToDate(today, 1 - dayCount), to: today };
  return useQuery({
    queryKey: ["nutrition", range],
    queryFn: async ({ client }) => {
      try {
        const response = await api.get("/nutrition", { params: range });
        return nutritionSummarySchema.parse(response.data).days;
      } catch (error) {
        // The cached user is premium but the server disagrees. Refetching the user shortens dayCount.
        if (hasProblemCode(error, "history_limit_exceeded")) await client.refetchQueries({ queryKey: USER_QUERY_KEY });
        throw error;
      }
    },
    placeholderData: previousDays => previousDays?.slice(-dayCount),
  });
}
