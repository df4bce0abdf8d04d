import { FlashList, type FlashListRef, type ListRenderItemInfo } from "@shopify/flash-list";
import { useEffect, useRef, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { createThemedStyles, spacing } from "@/shared/theme";
import type { ChatRow } from "../model/chatRows";
import type { OutgoingMessage } from "../model/chatStore";
import { CoachMessageRow } from "./CoachMessageRow";
import type { ReportTarget } from "./ReportSheet";
import { TypingIndicator } from "./TypingIndicator";
import { UserMessageRow } from "./UserMessageRow";

// Near the end, FlashList follows new rows and the height change that the keyboard causes.
const SCROLL_ANCHORING = { startRenderingFromBottom: true, autoscrollToBottomThreshold: 0.5 };

interface MessageListProps {
  rows: ChatRow[];
  isSending: boolean;
  onRetry: (message: OutgoingMessage) => void;
  onReport: (target: ReportTarget) => void;
  onStartReached: () => void;
}

export function MessageList({ rows, isSending, onRetry, onReport, onStartReached }: MessageListProps): ReactElement {
  const styles = useStyles();
  const listRef = useRef<FlashListRef<ChatRow>>(null);

  useEffect(() => {
    if (isSending) listRef.current?.scrollToEnd({ animated: false });
  }, [isSending]);

  function renderRow({ item: row, index }: ListRenderItemInfo<ChatRow>): ReactElement {
    switch (row.type) {
      case "user":
        return (
          <UserMessageRow
            text={row.text}
            hasFailed={row.hasFailed}
            canRetry={!isSending}
            onRetry={() => onRetry(row)}
          />
        );
      case "coach":
        return (
          <CoachMessageRow
            text={row.text}
            isReported={row.isReported}
            isLast={index === rows.length - 1}
            onReport={() => onReport(row)}
          />
        );
      case "typing":
        return <TypingIndicator />;
    }
  }

  return (
    <View style={styles.container}>
      <FlashList
        ref={listRef}
        data={rows}
        renderItem={renderRow}
        keyExtractor={row => row.id}
        getItemType={row => row.type}
        maintainVisibleContentPosition={SCROLL_ANCHORING}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        onStartReached={onStartReached}
        contentContainerStyle={styles.content}
      />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  container: { flex: 1, borderTopWidth: StyleSheet.hairlineWidth, borderColor: colors.border },
  content: { paddingHorizontal: spacing.lg },
}));
