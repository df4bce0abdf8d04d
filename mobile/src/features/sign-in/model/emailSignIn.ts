import { useMutation, type UseMutationResult } from "@tanstack/react-query";
import { signInResponseSchema } from "@triplate/contract";
import { useSessionActions } from "@/entities/session";
import { useApiClient } from "@/shared/api";

export function useCodeRequest(): UseMutationResult<unknown, Error, string> {
  const api = useApiClient();
  return useMutation({ mutationFn: email => api.post("/auth/email", { email }) });
}

export function useCodeVerification(email: string): UseMutationResult<void, Error, string> {
  const api = useApiClient();
  const { signIn } = useSessionActions();
  return useMutation({
    mutationFn: async code => {
      const response = await api.post("/auth/email", { email, code });
      await signIn(signInResponseSchema.parse(response.data));
    },
  });
}
