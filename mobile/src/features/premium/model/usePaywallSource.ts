import { useLocalSearchParams } from "expo-router";
import { z } from "zod";

const paywallSourceSchema = z.enum(["settings", "coach", "nutrition"]).catch("settings");
export type PaywallSource = z.infer<typeof paywallSourceSchema>;

export function usePaywallSource(): PaywallSource {
  return paywallSourceSchema.parse(useLocalSearchParams().source);
}
