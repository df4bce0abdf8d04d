import { useQuery } from "@tanstack/react-query";
import type { AxiosInstance } from "axios";
import { millisecondsInMinute } from "date-fns/constants";
import { useApiClient } from "@/shared/api";

// The image component cannot refresh an expired session token, so the API client downloads the picture.
async function fetchThumbnail(api: AxiosInstance, clipId: string): Promise<string> {
  const response = await api.get<Blob>(`/clips/${clipId}/thumbnail`, { responseType: "blob" });
  return new Promise((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = () => resolve(String(reader.result));
    reader.onerror = () => reject(reader.error);
    reader.readAsDataURL(response.data);
  });
}

/** Returns a data URI, or undefined while the thumbnail is loading or unavailable. */
export function useClipThumbnail(clipId: string): string | undefined {
  const api = useApiClient();
  return useQuery({
    queryKey: ["clipThumbnail", clipId],
    queryFn: () => fetchThumbnail(api, clipId),
    staleTime: Infinity,
    gcTime: 5 * millisecondsInMinute,
    meta: { isTransient: true },
  }).data;
}
