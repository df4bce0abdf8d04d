import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useUserQuery } from "@/entities/user";
import { ListRow, ListSection } from "@/shared/ui";
import { DeletionDialog } from "./DeletionDialog";
import { ExportRow } from "./ExportRow";
import { SignOutDialog } from "./SignOutDialog";

export function AccountSection(): ReactElement {
  const { t } = useTranslation("settings");
  const { data: user } = useUserQuery();
  const [visibleDialog, setVisibleDialog] = useState<"signOut" | "deletion">();

  function closeDialog(): void {
    setVisibleDialog(undefined);
  }

  return (
    <>
      <ListSection title={t("account")}>
        <ExportRow />
        <ListRow
          icon="log-out-outline"
          title={t("signOut.action")}
          subtitle={user?.email ?? undefined}
          onPress={() => setVisibleDialog("signOut")}
        />
        <ListRow
          icon="trash-outline"
          title={t("deletion.action")}
          isDestructive
          onPress={() => setVisibleDialog("deletion")}
        />
      </ListSection>
      {visibleDialog === "signOut" && <SignOutDialog onCancel={closeDialog} />}
      {visibleDialog === "deletion" && <DeletionDialog onCancel={closeDialog} />}
    </>
  );
}
