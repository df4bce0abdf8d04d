import { describe, expect, it } from "vitest";
import { classifyIntent } from "./intents";

const MESSAGES_BY_INTENT = {
  greeting: ["hi", "Heyyy Fen!", "good morning 🐺", "hellooo", "how are you?"],
  progress: ["how am i doing", "What's my streak?", "lunch done!", "hey, how's my day looking", "how many meals left"],
  next_meal: ["what's next", "whats for dinner", "I'm starving, lunch time", "wat do i eat now", "what's the plan"],
  missed_day: ["I missed yesterday", "lost my streak :(", "forgot to film dinner", "my streak is gone"],
  failed_check: ["hi, my check failed", "it didn't recognise my soup", "why was lunch rejected", "where is my review"],
  low_motivation: ["i want to give up", "can't be bothered today", "ugh", "motivate me", "I don't feel like cooking"],
  app_help: ["how does this work", "what is a held day?", "are you a bot", "can i change my dish", "reminders", "help"],
  thanks: ["thanks!", "thank you Fen", "thx", "ok", "good wolf"],
  other: ["who won the match", "asdfgh", "🐺", "write me a poem", "こんにちは"],
};

describe.each(Object.entries(MESSAGES_BY_INTENT))("classifyIntent returns %s", (intent, messages) => {
  it.each(messages)("for %j", text => {
    expect(classifyIntent(text)).toBe(intent);
  });
});
