import type { Coach, CoachRequest, Exchange } from "../coach";
import { classifyIntent } from "./intents";
import { CLOSINGS, REPLY_TEMPLATES, type Variants } from "./templates";

/** Returns -1 for a variant that `history` does not contain. */
function findLastUseIndex(variant: string, history: Exchange[]): number {
  return history.findLastIndex(exchange => exchange.coachText.includes(variant));
}

function selectLeastRecentlyUsed(variants: Variants, history: Exchange[]): string {
  return variants.reduce((selected, variant) =>
    findLastUseIndex(variant, history) < findLastUseIndex(selected, history) ? variant : selected,
  );
}

/** Creates the coach that needs no language model: it classifies the intent and fills a template with the user's day. */
export function createBuiltInCoach(): Coach {
  return {
    async generateReply(request: CoachRequest): Promise<string> {
      const template = REPLY_TEMPLATES[classifyIntent(request.text)];
      const opening = selectLeastRecentlyUsed(template.openings, request.history);
      const closing = selectLeastRecentlyUsed(CLOSINGS, request.history);
      return [opening, ...template.renderSentences(request), closing].join(" ");
    },
  };
}
