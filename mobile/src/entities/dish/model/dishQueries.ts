import { useQuery, type UseQueryResult } from "@tanstack/react-query";
import { dishSchema, type Dish } from "@triplate/contract";
import { millisecondsInHour } from "date-fns/constants";
import { Image } from "expo-image";
import { useEffect } from "react";
import { useApiClient } from "@/shared/api";
import { useIsOnline } from "@/shared/device";

export function useDishesQuery(): UseQueryResult<Dish[]> {
  const api = useApiClient();
  return useQuery({
    queryKey: ["dishes"],
    queryFn: async () => dishSchema.array().parse((await api.get("/dishes")).data),
    staleTime: millisecondsInHour,
  });
}

export function useDish(dishId: string | undefined): Dish | undefined {
  return useDishesQuery().data?.find(dish => dish.id === dishId);
}

// Sequential, so that the pictures on screen and API requests are not queued behind the whole catalog.
async function prefetchImages(dishes: Dish[], signal: AbortSignal): Promise<void> {
  for (const dish of dishes) {
    if (signal.aborted) return;
    await Image.prefetch(dish.photoUrl, "disk");
  }
}

/** Downloads every dish picture to the disk cache, so that the catalog is complete offline. */
export function useDishImagePrefetch(): void {
  const { data: dishes } = useDishesQuery();
  const isOnline = useIsOnline();

  useEffect(() => {
    if (!dishes || !isOnline) return;
    const controller = new AbortController();
    void prefetchImages(dishes, controller.signal);
    return () => controller.abort();
  }, [dishes, isOnline]);
}
