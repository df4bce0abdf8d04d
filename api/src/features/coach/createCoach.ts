import type { Config } from "../../shared/config";
import { createBuiltInCoach } from "./built-in/builtInCoach";
import type { Coach } from "./coach";
import { createLlmCoach } from "./llm/llmCoach";

export function createCoach({ llm }: Pick<Config, "llm">): Coach {
  return llm?.chatModel ? createLlmCoach({ baseUrl: llm.url, model: llm.chatModel }) : createBuiltInCoach();
}
