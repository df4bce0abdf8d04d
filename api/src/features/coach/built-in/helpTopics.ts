import {
  FREE_DAILY_COACH_MESSAGES,
  FREE_NUTRITION_HISTORY_DAYS,
  PREMIUM_NUTRITION_HISTORY_DAYS,
} from "@triplate/contract";
import { normalizeText } from "../textMatching";

export const GENERAL_HELP_ANSWER =
  "Pick three dishes in Plan, then film each plate for three seconds. An automated check marks the meal done. " +
  "Three done meals hold the day, and held days in a row make your streak.";

/** Ordered from specific to general. */
const HELP_TOPICS: { pattern: RegExp; answer: string }[] = [
  {
    pattern: /\b((who|what) (are|r|can) (you|u)|bot|robot|ai|human|real person|(you|u) (real|a wolf))\b/,
    answer:
      "I'm Fen, an automated assistant in a wolf's coat, not a person. I can tell you how your day is going, " +
      "what's next and how the app works.",
  },
  {
    pattern: /\b(premium|subscri\w+|upgrade|pay|price|message limit)\b/,
    answer:
      `A free account has ${FREE_DAILY_COACH_MESSAGES} messages a day with me and ${FREE_NUTRITION_HISTORY_DAYS} days ` +
      `of nutrition history. Premium has unlimited messages and ${PREMIUM_NUTRITION_HISTORY_DAYS} days. ` +
      "You'll find it in Settings.",
  },
  {
    pattern: /\b(remind\w*|notifications?|meal times?|time ?zone)\b/,
    answer:
      "Meal times, reminders and your time zone are all in Settings. A meal that's already done gets no reminder.",
  },
  {
    pattern: /\b(delete|export|privacy|private|my data|who (can )?sees?)\b/,
    answer:
      "A person only sees a clip if you ask for another look. You can export your data or delete your account " +
      "in Settings.",
  },
  {
    pattern: /\b(nutrition|k?cals?|calories?|protein|carbs|macros)\b/,
    answer: "Open Nutrition from Today or Streak. It adds up a typical serving of each meal you've logged.",
  },
  {
    pattern: /\b(offline|internet|signal|wi ?fi|upload\w*)\b/,
    answer:
      "You can plan and film offline. The clip waits on your phone, and it counts if you open the app online " +
      "before 03:00 the next morning.",
  },
  {
    pattern: /\b(deadline|late|midnight|cut ?off|yesterdays?|how long do i have|day (end|close)s?)\b/,
    answer: "A day's meals can be filmed until 03:00 the next morning. After that the day is closed.",
  },
  {
    pattern: /\b(change|swap|switch|replace|catalog|plan)\b/,
    answer: "Tap a slot in Plan to choose or change its dish. You can change it until the meal is logged.",
  },
  {
    pattern: /\breport\b/,
    answer: "Press and hold any message of mine to report it. A person reads every report.",
  },
  {
    pattern: /\b(streaks?|held|miss a)\b/,
    answer:
      "Three done meals make a held day, and held days in a row make your streak. A day that closes with fewer " +
      "starts the count again, and your longest streak stays on record.",
  },
  {
    pattern: /\b(check|checks|checker)\b/,
    answer:
      "An automated check compares your clip with the dish you planned. It can be wrong, so you can always " +
      "re-film or ask for another look.",
  },
  {
    pattern: /\b(log|film|filming|record|camera|gallery|photo)\b/,
    answer:
      "On Today, tap Film plate, hold the button for three seconds and submit. Filming is the only way to log a meal.",
  },
];

export function findHelpAnswer(userText: string): string | undefined {
  const text = normalizeText(userText);
  return HELP_TOPICS.find(topic => topic.pattern.test(text))?.answer;
}
