import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { usePremiumStatus } from "@/entities/user";
import { getErrorMessage } from "@/shared/api";
import { Banner, ConfirmDialog, TextField } from "@/shared/ui";
import { useAccountDeletion } from "../model/useAccountDeletion";

export function DeletionDialog({ onCancel }: { onCancel: () => void }): ReactElement {
  const { t } = useTranslation("settings");
  const { isPremium } = usePremiumStatus();
  const { mutate: deleteAccount, isPending, error } = useAccountDeletion();
  const [confirmationText, setConfirmationText] = useState("");
  const confirmationWord = t("deletion.confirmationWord");

  // A request that was sent cannot be cancelled, so the dialog stays open until it settles.
  function handleCancel(): void {
    if (!isPending) onCancel();
  }

  return (
    <ConfirmDialog
      isVisible
      isDestructive
      title={t("deletion.title")}
      message={t("deletion.message")}
      confirmLabel={t("deletion.confirm")}
      isConfirmDisabled={confirmationText.trim().toUpperCase() !== confirmationWord}
      isLoading={isPending}
      onConfirm={() => deleteAccount()}
      onCancel={handleCancel}
    >
      {isPremium && <Banner tone="warning" icon="card-outline" message={t("deletion.subscriptionWarning")} />}
      <TextField
        label={t("deletion.confirmationLabel", { word: confirmationWord })}
        value={confirmationText}
        error={error ? getErrorMessage(error) : undefined}
        onChangeText={setConfirmationText}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        returnKeyType="done"
      />
    </ConfirmDialog>
  );
}
