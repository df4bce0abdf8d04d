import { MAX_COACH_REPLY_LENGTH } from "@triplate/contract";

const ELLIPSIS = "…";

function truncateAtBoundary(text: string, maxLength: number, granularity: "sentence" | "grapheme"): string {
  const overflowingSegment = new Intl.Segmenter("en", { granularity }).segment(text).containing(maxLength);
  return text.slice(0, overflowingSegment?.index).trimEnd();
}

/** Truncates at a sentence boundary, or with an ellipsis if the first sentence alone exceeds the limit. */
export function truncateReply(text: string): string {
  const sentences = truncateAtBoundary(text, MAX_COACH_REPLY_LENGTH, "sentence");
  if (sentences !== "") return sentences;
  return truncateAtBoundary(text, MAX_COACH_REPLY_LENGTH - ELLIPSIS.length, "grapheme") + ELLIPSIS;
}
