import { openURL } from "expo-linking";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useServices } from "@/shared/services";
import { Button, Text } from "@/shared/ui";
import { formatPrice } from "../model/formatPrice";
import type { PaywallState } from "../model/paywallState";

const LEGAL_PAGES = ["terms", "privacy"] as const;

export function SubscriptionTerms({ state }: { state: PaywallState }): ReactElement {
  const { t } = useTranslation("premium");
  const { apiBaseUrl } = useServices();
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
      <View style={styles.links}>
        {LEGAL_PAGES.map(page => (
          <Button
            key={page}
            variant="ghost"
            label={t(`offer.${page}`)}
            onPress={() => void openURL(`${apiBaseUrl}/${page}`)}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  links: { flexDirection: "row", flexWrap: "wrap", justifyContent: "center" },
});
