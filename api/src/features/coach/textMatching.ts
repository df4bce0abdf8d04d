/**
 * Reduces typed text to lowercase words and numbers separated by single spaces, so that a pattern needs no variant for
 * case, accents, punctuation or repeated letters: "I'm SOOO tired!!" becomes "im so tired".
 */
export function normalizeText(text: string): string {
  return text
    .normalize("NFKD")
    .toLowerCase()
    .replace(/[\p{Mark}\p{Format}'‘’`]/gu, "")
    .replace(/([a-z])\1{2,}/g, "$1")
    .replace(/[^a-z0-9]+/g, " ")
    .replace(/\b(\d+)([a-z])/g, "$1 $2")
    .replace(/\bmy self\b/g, "myself")
    .replace(/\bwanna\b/g, "want to")
    .replace(/\bgonna\b/g, "going to")
    .replace(/\bi am\b/g, "im")
    .replace(/\bcan ?not\b/g, "cant")
    .replace(/\b(do|did|does|have|is|was) not\b/g, "$1nt")
    .replace(/\bhavnt\b/g, "havent")
    .trim();
}

export function hasMatch(patterns: RegExp[], normalizedText: string): boolean {
  return patterns.some(pattern => pattern.test(normalizedText));
}
