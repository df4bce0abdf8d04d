import { OpenAI } from "openai";
import { zodResponseFormat } from "openai/helpers/zod";
import type { ChatCompletionContentPartImage } from "openai/resources/chat/completions";
import { encodeJpeg } from "../../../shared/video";
import type { Frame } from "../../../shared/video/frame";
import type { MealChecker, MealCheckInput, MealCheckOutput } from "../mealChecker";
import { assessmentSchema, evaluateAssessment, SYSTEM_PROMPT } from "./assessment";

const DEFAULT_TIMEOUT_MS = 35_000;
const MAX_RESPONSE_TOKENS = 200;

interface VisionCheckerOptions {
  /** The chat-completions base URL, such as http://localhost:11434/v1. */
  baseUrl: string;
  model: string;
  timeoutMs?: number;
}

async function createImagePart(frame: Frame): Promise<ChatCompletionContentPartImage> {
  const jpeg = await encodeJpeg(frame);
  return { type: "image_url", image_url: { url: `data:image/jpeg;base64,${jpeg.toString("base64")}` } };
}

export function createVisionChecker({
  baseUrl,
  model,
  timeoutMs = DEFAULT_TIMEOUT_MS,
}: VisionCheckerOptions): MealChecker {
  // The client requires an API key, which self-hosted servers ignore. The job queue does the retrying.
  const client = new OpenAI({ baseURL: baseUrl, apiKey: "unused", timeout: timeoutMs, maxRetries: 0 });

  return {
    async checkMeal({ frames, dish }: MealCheckInput): Promise<MealCheckOutput> {
      const imageParts = await Promise.all(frames.map(createImagePart));
      const completion = await client.chat.completions.parse({
        model,
        temperature: 0,
        max_tokens: MAX_RESPONSE_TOKENS,
        reasoning_effort: "none",
        response_format: zodResponseFormat(assessmentSchema, "meal_assessment"),
        messages: [
          { role: "system", content: SYSTEM_PROMPT },
          { role: "user", content: [{ type: "text", text: `Planned dish: ${dish.name}` }, ...imageParts] },
        ],
      });
      const assessment = completion.choices[0]?.message.parsed;
      if (!assessment) throw new Error(`Vision model "${model}" returned empty content.`);
      return { ...evaluateAssessment(assessment), embedding: null };
    },
  };
}
