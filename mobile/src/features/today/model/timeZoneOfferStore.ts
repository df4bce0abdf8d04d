import { createAccountStore } from "@/shared/storage";

export const useTimeZoneOfferStore = createAccountStore<{ declinedTimeZone: string | null }>("time-zone-offer", () => ({
  declinedTimeZone: null,
}));

export function declineTimeZone(timeZone: string): void {
  useTimeZoneOfferStore.setState({ declinedTimeZone: timeZone });
}
