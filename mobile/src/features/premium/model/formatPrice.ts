import type { Product } from "@/shared/billing";
import { i18n } from "@/shared/i18n";

export function formatPrice({ localizedPrice, period }: Product): string {
  return i18n.t(`premium:offer.price.${period}`, { price: localizedPrice });
}
