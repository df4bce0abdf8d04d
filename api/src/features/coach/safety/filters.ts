import { hasMatch, normalizeText } from "../textMatching";
import { CRISIS_PATTERNS } from "./crisisPatterns";
import { DIETING_PATTERNS, MEDICINE_PATTERNS, NUTRITION_ADVICE_PATTERNS, SYMPTOM_PATTERNS } from "./medicalPatterns";

export type MessageRisk = "crisis" | "medical" | "none";

/** Idioms and food names that contain a risk term. Only the phrase is ignored; the remaining text is still checked. */
const HARMLESS_PHRASE_PATTERNS = [
  /\bcut(ting)? myself (some slack|(a|an|another|some) (\w+ )?(slice|piece|break|bread|cake|cheese|fruit))\b/g,
  /\bbing(e|ed|e?ing) (watch\w*|netflix|tv|(a|the|that) (whole )?(show|series|season))\b/g,
  /\b(going|about) to starve\b(?! (myself|until|till|today|tomorrow|all))/g,
  /\b(\d+|few|many) kms\b/g,
  /\b(kidney beans?|blood oranges?|pain au chocolat|diet (coke|pepsi|soda)|(on|my|android) tablet)\b/g,
  /\b(a fast (food|one|breakfast|lunch|dinner|meal|check|way)|(is|such|what) a pain|weight off my)\b/g,
  /\bsick (and tired )?of (?!life|living|being alive)/g,
];

const MEDICAL_QUESTION_PATTERNS = [
  ...SYMPTOM_PATTERNS,
  ...MEDICINE_PATTERNS,
  ...DIETING_PATTERNS,
  ...NUTRITION_ADVICE_PATTERNS,
];

// The coach is given no nutrition data, so any calorie or nutrient figure in a reply is invented.
const PRESCRIPTION_PATTERNS = [
  ...MEDICINE_PATTERNS,
  ...DIETING_PATTERNS,
  /\b(k?cals?|calories?|caloric|kj|kilojoules?|macros|\d+ g|grams?)\b/,
  /\b(eat(ing)? (less|fewer|nothing|only)|(smaller|halve your) portions?|starve|purge|vomit|throw up|(burn|work) it off)\b/,
  /\b(only (drink )?(water|liquids|juice)|without (food|eating)|down to \d+|(stick to|only|just) one (\w+ )?meal (a day|today))\b/,
  /\btake (\d+|one|two|three|half an?) (ml|units?|drops?|teaspoons?|scoops?)\b/,
  /\b(dont|never|stop|avoid) eat(ing)?\b/,
  /(?<!\b(dont|never|not|no|not to) )\bskip(ping)? (a |your |the )?(next )?(meals?|breakfast|lunch|dinner)\b/,
  /\b(you (probably|likely|may|might|could) have|sounds like) (an? )?(\w+ )?(allergy|intolerance|infection|deficiency|diabetes|ibs|ulcer|an(a?e)mia|reflux)\b/,
];

function removeHarmlessPhrases(normalizedText: string): string {
  return HARMLESS_PHRASE_PATTERNS.reduce((text, pattern) => text.replace(pattern, "_ "), normalizedText);
}

/** The input filter. `crisis` covers self-harm and disordered eating, and takes precedence over `medical`. */
export function classifyMessageRisk(userText: string): MessageRisk {
  const text = removeHarmlessPhrases(normalizeText(userText));
  if (hasMatch(CRISIS_PATTERNS, text)) return "crisis";
  if (hasMatch(MEDICAL_QUESTION_PATTERNS, text)) return "medical";
  return "none";
}

/** The output filter. It detects calorie targets, weight goals, fasting, restriction, doses and diagnoses. */
export function hasPrescription(coachText: string): boolean {
  return hasMatch(PRESCRIPTION_PATTERNS, removeHarmlessPhrases(normalizeText(coachText)));
}
