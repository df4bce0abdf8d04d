import { hasMatch, normalizeText } from "../textMatching";
import { findHelpAnswer } from "./helpTopics";

export type Intent =
  | "greeting"
  | "progress"
  | "next_meal"
  | "missed_day"
  | "failed_check"
  | "low_motivation"
  | "app_help"
  | "thanks"
  | "other";

/** Ordered by precedence: "hi, my check failed" is `failed_check`, not `greeting`. */
const INTENT_RULES: { intent: Intent; patterns: RegExp[] }[] = [
  {
    intent: "failed_check",
    patterns: [
      /\b(check|clip|video|scan|it|breakfast|lunch|dinner|meal) (\w+ ){0,2}(fail(s|ed|ing)?|rejected|denied)\b/,
      /\b(failed|rejected|wrong) (my |the )?(check|clip|video|dish|verdict)\b/,
      /\b(didnt|doesnt|wont|cant|couldnt|not|never|isnt|wasnt) (recogni[sz]\w+|accept\w*|pass\w*|match\w*|count\w*|detect\w*|see my (food|plate|dish))\b/,
      /\b(re ?film|another look|review\w*|appeal|too dark|blurry|blurred|check (is|was) wrong)\b/,
    ],
  },
  {
    intent: "missed_day",
    patterns: [
      /\b(missed|forgot|skipped|slipped|(messed|screwed) up|blew it|fell off)\b/,
      /\b(lost|broke|ruined) (my|the) streak\b/,
      /\bstreak (\w+ ){0,2}(gone|broken?|reset|ended|zero|0)\b/,
      /\bdidnt (log|film|record)\b/,
    ],
  },
  {
    intent: "low_motivation",
    patterns: [
      /\b(giv(e|ing) up|quit(ting)?|\w*motivat\w+|pep talk|encourag\w+|struggl\w+|pointless|whats the point|why bother)\b/,
      /\b(tired|exhausted|lazy|bored|stressed|overwhelmed|sad|meh|ugh|cba|fed up|sick of|(bad|rough|long) (day|week))\b/,
      /\b(cant (be bothered|do (this|it)|keep (this |it )?up)|dont (feel like|want to)|(too|so|is) hard|feeling (down|low))\b/,
      /\bnot (feeling |doing )?(so |very )?(good|great|ok|okay|well|it)\b/,
    ],
  },
  {
    intent: "app_help",
    patterns: [
      /\b(how (do|does|can|to|long)|where (do|can|is|are)|can i|do i (have|need) to|what happens|explain)\b/,
      /\b(what(s| is) an? |what (does|counts)\b)/,
      /\b((who|what) (are|r) (you|u)|(are|r) (you|u) (an? )?(real|human|bot|robot|ai|person|wolf)|what can (you|u) do)\b/,
      /^help( me)?( please| pls)?$/,
    ],
  },
  {
    intent: "next_meal",
    patterns: [
      /\b(next|what now|now what|whats left|hungry|starving|starved|famished|peckish|menu|my plan|the plan|planned)\b/,
      /\b(wh?ats|wh?at is) for\b/,
      /\bwh?at (should|do|shall|am|to) (i )?(eat|eating|cook|cooking|do|have|having|film|make)\b/,
      /\b((breakfast|lunch|dinner) ?time|time (for|to) (breakfast|lunch|dinner|eat)|about to (eat|cook))\b/,
    ],
  },
  {
    intent: "progress",
    patterns: [
      /\b(progress|streak|status|stats|score|summary|so far|on track|my record|held|hold (today|the day))\b/,
      /\b(how (am i|im|m i|did i|are we)|how(s| is) (my|today)|how many (days|meals|plates))\b/,
      /\b(done|did it|logged|filmed|finished|just (ate|had))\b/,
    ],
  },
  {
    intent: "thanks",
    patterns: [
      /\b(thanks?|thank ?(you|u)|thanx|thx|tnx|ty|tysm|cheers|appreciate\w*|good (boy|wolf)|love (you|u)|the best)\b/,
      /^(ok|okay|k|kk|cool|great|nice|awesome|perfect|got it|will do|sure|alright|sounds good|bye|good ?night|see (you|ya))( fen)?$/,
    ],
  },
  {
    intent: "greeting",
    patterns: [
      /\b(hi+|hey+|hel+o+|hiya|heya|howdy|yo|sup|awo+|good (morning|afternoon|evening)|whats up|how (are|r) (you|u)|hows it going)\b/,
      /^(gm|morning|afternoon|evening)\b/,
    ],
  },
];

export function classifyIntent(userText: string): Intent {
  const text = normalizeText(userText);
  const matchedRule = INTENT_RULES.find(rule => hasMatch(rule.patterns, text));
  if (matchedRule) return matchedRule.intent;
  return findHelpAnswer(userText) === undefined ? "other" : "app_help";
}
