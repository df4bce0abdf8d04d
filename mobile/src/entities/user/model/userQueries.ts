import {
  useMutation,
  useQuery,
  useQueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from "@tanstack/react-query";
import { settingsSchema, userSchema, type Settings, type User } from "@triplate/contract";
import { invalidateProgressQueries, useApiClient, USER_QUERY_KEY } from "@/shared/api";

const SETTINGS_QUERY_KEY = ["settings"];

export function useUserQuery(): UseQueryResult<User> {
  const api = useApiClient();
  return useQuery({
    queryKey: USER_QUERY_KEY,
    queryFn: async () => userSchema.parse((await api.get("/me")).data),
  });
}

export function useSettingsQuery(): UseQueryResult<Settings> {
  const api = useApiClient();
  return useQuery({
    queryKey: SETTINGS_QUERY_KEY,
    queryFn: async () => settingsSchema.parse((await api.get("/settings")).data),
  });
}

export function useUpdateSettings(): UseMutationResult<Settings, Error, Settings> {
  const api = useApiClient();
  const queryClient = useQueryClient();
  return useMutation({
    // A scope runs the requests in order, so the last change wins.
    scope: { id: "settings" },
    mutationFn: async settings => settingsSchema.parse((await api.put("/settings", settings)).data),
    onSuccess: async settings => {
      await queryClient.cancelQueries({ queryKey: SETTINGS_QUERY_KEY });
      queryClient.setQueryData(SETTINGS_QUERY_KEY, settings);
      // The time zone is a field of the user, and it determines each day's deadline.
      void queryClient.invalidateQueries({ queryKey: USER_QUERY_KEY });
      void invalidateProgressQueries(queryClient);
    },
  });
}
