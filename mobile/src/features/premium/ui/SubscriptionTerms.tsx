import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { LegalLinks, Text } from "@/shared/ui";
import { formatPrice } from "../model/formatPrice";
import type { PaywallState } from "../model/paywallState";

export function SubscriptionTerms({ state }: { state: PaywallState }): ReactElement {
  const { t } = useTranslation("premium");
  return (
    <View>
      {state.name === "offer" && (
        <Text variant="caption" color="muted" align="center">
          {t("offer.renewalTerms", { title: state.product.title, price: formatPrice(state.product) })}
        </Text>
      )}
      {(state.name === "success" || state.name === "active") && (
        <Text variant="caption" color="muted" align="center">
          {t("subscriber.manage")}
        </Text>
      )}
      <LegalLinks />
    </View>
  );
}
