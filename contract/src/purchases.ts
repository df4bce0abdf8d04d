import { z } from "zod";

export const purchaseRequestSchema = z.object({ receipt: z.string().min(1).max(65536) });

export function isPremiumActive(premiumUntil: Date | string | null, currentTime: Date): boolean {
  return premiumUntil !== null && new Date(premiumUntil) > currentTime;
}
