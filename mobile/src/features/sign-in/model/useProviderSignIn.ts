import { useMutation, type UseMutationResult } from "@tanstack/react-query";
import { signInResponseSchema } from "@triplate/contract";
import { useSessionActions } from "@/entities/session";
import { useApiClient } from "@/shared/api";
import type { IdentityProvider } from "@/shared/identity-providers";

export function useProviderSignIn(): UseMutationResult<void, Error, IdentityProvider> {
  const api = useApiClient();
  const { signIn } = useSessionActions();
  return useMutation({
    mutationFn: async provider => {
      const credential = await provider.requestCredential();
      if (!credential) return;
      const response = await api.post(`/auth/${provider.name}`, credential);
      await signIn(signInResponseSchema.parse(response.data));
    },
  });
}
