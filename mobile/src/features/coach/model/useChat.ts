import type { UseInfiniteQueryResult } from "@tanstack/react-query";
import type { CoachMessage } from "@triplate/contract";
import { randomUUID } from "expo-crypto";
import { useEffect, useMemo } from "react";
import { buildChatRows, type ChatRow } from "./chatRows";
import { addToOutbox, removeFromOutbox, useChatStore, type OutgoingMessage } from "./chatStore";
import { useHistoryQuery } from "./historyQuery";
import { useSendMutation } from "./useSendMutation";

interface Chat {
  historyQuery: UseInfiniteQueryResult<CoachMessage[]>;
  /** Undefined until the history has been loaded from the cache or the server. */
  rows: ChatRow[] | undefined;
  isSending: boolean;
  sendMessage: (text: string) => void;
  retryMessage: (message: OutgoingMessage) => void;
  loadOlderMessages: () => void;
}

export function useChat(): Chat {
  const historyQuery = useHistoryQuery();
  const sendMutation = useSendMutation();
  const outbox = useChatStore(state => state.outbox);
  const history = historyQuery.data;
  const sendingId = sendMutation.isPending ? sendMutation.variables.id : undefined;
  const rows = useMemo(() => history && buildChatRows(history, outbox, sendingId), [history, outbox, sendingId]);

  useEffect(() => {
    if (history) removeFromOutbox(history.map(message => message.id));
  }, [history]);

  return {
    historyQuery,
    rows,
    isSending: sendMutation.isPending,
    sendMessage: text => {
      const message = { id: randomUUID(), text };
      addToOutbox(message);
      sendMutation.mutate(message);
    },
    retryMessage: ({ id, text }) => sendMutation.mutate({ id, text }),
    loadOlderMessages: () => {
      if (historyQuery.hasNextPage && !historyQuery.isFetching) void historyQuery.fetchNextPage();
    },
  };
}
