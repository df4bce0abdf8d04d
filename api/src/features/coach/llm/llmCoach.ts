import { COACH_REPLY_TIMEOUT_MS } from "@triplate/contract";
import OpenAI from "openai";
import type { Coach, CoachRequest } from "../coach";
import { buildSystemPrompt } from "./systemPrompt";

const MAX_REPLY_TOKENS = 256;

interface LlmCoachOptions {
  /** The URL that `/chat/completions` is appended to, such as http://localhost:11434/v1. */
  baseUrl: string;
  model: string;
  timeoutMs?: number;
}

function buildChatMessages({ text, history, day }: CoachRequest): OpenAI.ChatCompletionMessageParam[] {
  return [
    { role: "system", content: buildSystemPrompt(day) },
    ...history.flatMap((exchange): OpenAI.ChatCompletionMessageParam[] => [
      { role: "user", content: exchange.userText },
      { role: "assistant", content: exchange.coachText },
    ]),
    { role: "user", content: text },
  ];
}

/** Creates the coach that uses `model` on a self-hosted chat-completions server. */
export function createLlmCoach({ baseUrl, model, timeoutMs = COACH_REPLY_TIMEOUT_MS }: LlmCoachOptions): Coach {
  // The client requires an apiKey, which self-hosted servers ignore. The user retries, so the client does not.
  const client = new OpenAI({ baseURL: baseUrl, apiKey: "unused", timeout: timeoutMs, maxRetries: 0 });

  return {
    async generateReply(request: CoachRequest): Promise<string> {
      const completion = await client.chat.completions.create({
        model,
        messages: buildChatMessages(request),
        max_tokens: MAX_REPLY_TOKENS,
        reasoning_effort: "none",
      });
      const content = completion.choices[0]?.message.content?.trim();
      if (!content) throw new Error(`Chat completion of model ${model} has empty content`);
      return content;
    },
  };
}
