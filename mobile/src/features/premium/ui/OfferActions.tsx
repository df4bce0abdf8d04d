import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import type { Product } from "@/shared/billing";
import type { Tone } from "@/shared/theme";
import { Button, Text } from "@/shared/ui";
import { formatPrice } from "../model/formatPrice";
import type { OfferNotice, StoreAction } from "../model/paywallState";
import { StatusBanner } from "./StatusBanner";

const NOTICE_TONES: Record<OfferNotice, Tone> = {
  declined: "warning",
  store_error: "warning",
  nothing_to_restore: "info",
  linked_to_other_account: "info",
  expired: "neutral",
  refunded: "neutral",
};

interface OfferActionsProps {
  product: Product;
  notice: OfferNotice | undefined;
  runningAction: StoreAction | undefined;
  onAction: (action: StoreAction) => void;
}

export function OfferActions({ product, notice, runningAction, onAction }: OfferActionsProps): ReactElement {
  const { t } = useTranslation("premium");
  return (
    <>
      {notice && <StatusBanner tone={NOTICE_TONES[notice]} message={t(`notices.${notice}`)} />}
      <View accessible>
        <Text variant="heading" align="center">
          {formatPrice(product)}
        </Text>
        <Text variant="caption" color="muted" align="center">
          {t("offer.renewalSummary")}
        </Text>
      </View>
      <View>
        <Button
          label={t("offer.buy")}
          isLoading={runningAction === "purchase"}
          disabled={runningAction === "restore"}
          onPress={() => onAction("purchase")}
        />
        <Button
          variant="ghost"
          label={t("offer.restore")}
          isLoading={runningAction === "restore"}
          disabled={runningAction === "purchase"}
          onPress={() => onAction("restore")}
        />
      </View>
    </>
  );
}
