import { useMutation, useQueryClient, type UseMutationResult } from "@tanstack/react-query";
import { COACH_REPLY_TIMEOUT_MS, coachMessageSchema, type CoachMessage } from "@triplate/contract";
import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import { AccessibilityInfo, Keyboard } from "react-native";
import { hasProblemCode, useApiClient } from "@/shared/api";
import { moveToDraft, type OutgoingMessage } from "./chatStore";
import { appendToHistory } from "./historyQuery";

// Longer than the server's own timeout, so that its 503 arrives first.
const REQUEST_TIMEOUT_MS = COACH_REPLY_TIMEOUT_MS + 5000;

export function useSendMutation(): UseMutationResult<CoachMessage, Error, OutgoingMessage> {
  const { t } = useTranslation("coach");
  const api = useApiClient();
  const queryClient = useQueryClient();

  return useMutation({
    mutationFn: async (message: OutgoingMessage) => {
      const response = await api.post("/coach/messages", message, { timeout: REQUEST_TIMEOUT_MS });
      return coachMessageSchema.parse(response.data);
    },
    onSuccess: async (reply, message) => {
      const { userId, createdAt } = reply;
      await appendToHistory(queryClient, [
        { ...message, userId, createdAt, role: "user", replyToId: null, reported: false },
        reply,
      ]);
      AccessibilityInfo.announceForAccessibility(t("message.coachLabel", { text: reply.text }));
    },
    onError: (error, message) => {
      if (hasProblemCode(error, "coach_limit_reached")) {
        moveToDraft(message.id);
        Keyboard.dismiss();
        router.push("/paywall?source=coach");
      } else {
        AccessibilityInfo.announceForAccessibility(t("message.unavailable"));
      }
    },
  });
}
