import { impactAsync } from "expo-haptics";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard } from "react-native";
import { OfflineBanner, QueryFallback, Screen } from "@/shared/ui";
import { useChat } from "../model/useChat";
import { CoachAvatar } from "./CoachAvatar";
import { CoachIntro } from "./CoachIntro";
import { MessageComposer } from "./MessageComposer";
import { MessageList } from "./MessageList";
import { ReportSheet, type ReportTarget } from "./ReportSheet";

export function CoachScreen(): ReactElement {
  const { t } = useTranslation("coach");
  const { historyQuery, rows, isSending, sendMessage, retryMessage, loadOlderMessages } = useChat();
  // The target outlives the sheet's visibility, so a dismissed sheet keeps its note.
  const [reportTarget, setReportTarget] = useState<ReportTarget>();
  const [isReportVisible, setIsReportVisible] = useState(false);
  const isEmpty = rows?.length === 0;

  function openReportSheet(target: ReportTarget): void {
    void impactAsync();
    Keyboard.dismiss();
    setReportTarget(target);
    setIsReportVisible(true);
  }

  return (
    <Screen
      isTab
      isScrollable={isEmpty}
      title={t("title")}
      subtitle={t("subtitle")}
      actions={!isEmpty && <CoachAvatar size={48} />}
      footer={
        rows && (
          <>
            <OfflineBanner message={t("offline")} />
            <MessageComposer isSending={isSending} onSend={sendMessage} />
          </>
        )
      }
    >
      {!rows && <QueryFallback query={historyQuery} />}
      {isEmpty && <CoachIntro onSend={sendMessage} />}
      {rows && !isEmpty && (
        <MessageList
          rows={rows}
          isSending={isSending}
          onRetry={retryMessage}
          onReport={openReportSheet}
          onStartReached={loadOlderMessages}
        />
      )}
      {reportTarget && (
        <ReportSheet
          key={reportTarget.id}
          target={reportTarget}
          isVisible={isReportVisible}
          onClose={() => setIsReportVisible(false)}
        />
      )}
    </Screen>
  );
}
