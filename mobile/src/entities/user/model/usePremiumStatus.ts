import { isPremiumActive } from "@triplate/contract";
import { useCurrentTime } from "@/shared/services";
import { useUserQuery } from "./userQueries";

type PremiumStatus = { isPremium: true; premiumUntil: string } | { isPremium: false; premiumUntil: null };

/** Reads the cached user and the clock, so premium works offline and still ends on time. */
export function usePremiumStatus(): PremiumStatus {
  const { data: user } = useUserQuery();
  const currentTime = useCurrentTime();
  return user?.premium && user.premiumUntil && isPremiumActive(user.premiumUntil, currentTime)
    ? { isPremium: true, premiumUntil: user.premiumUntil }
    : { isPremium: false, premiumUntil: null };
}
