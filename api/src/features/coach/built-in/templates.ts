import { MEAL_SLOTS } from "@triplate/contract";
import type { CoachRequest } from "../coach";
import {
  describeCheckRecovery,
  describeMeals,
  describeNextStep,
  describeSlot,
  describeStreak,
  describeYesterday,
} from "./daySentences";
import { findHelpAnswer, GENERAL_HELP_ANSWER } from "./helpTopics";
import type { Intent } from "./intents";

export type Variants = [string, ...string[]];

interface ReplyTemplate {
  openings: Variants;
  renderSentences: (request: CoachRequest) => string[];
}

const NEXT_STEP_REPEAT_INTERVAL = 3;

function renderNextStepUnlessRecent({ day, history }: CoachRequest): string[] {
  const nextStep = describeNextStep(day);
  const isRecent = history.slice(-NEXT_STEP_REPEAT_INTERVAL).some(exchange => exchange.coachText.includes(nextStep));
  return isRecent ? [] : [nextStep];
}

function renderNamedSlotOrNextStep({ text, day }: CoachRequest): string[] {
  const namedSlot = MEAL_SLOTS.findLast(slot => text.toLowerCase().includes(slot));
  const isNamedSlotDone = day.meals.some(meal => meal.slot === namedSlot && meal.status === "done");
  if (namedSlot === undefined) return [describeNextStep(day)];
  return isNamedSlotDone ? [describeSlot(day, namedSlot), describeNextStep(day)] : [describeSlot(day, namedSlot)];
}

/** Each template has 4 openings. 4 and 5 are coprime, so a pair recurs only after 20 replies to one intent. */
export const CLOSINGS: Variants = [
  "I'm right beside you.",
  "One plate at a time.",
  "Howl if you need me.",
  "The pack's with you.",
  "Steady paws.",
];

export const REPLY_TEMPLATES: Record<Intent, ReplyTemplate> = {
  greeting: {
    openings: ["Awoo, there you are!", "Hello, packmate.", "Ears up, good to see you.", "Hey! I thought I heard you."],
    renderSentences: ({ day }) => [describeNextStep(day)],
  },
  progress: {
    openings: ["I've been following your tracks.", "Here's the trail so far.", "I had a sniff around.", "Let's see."],
    renderSentences: request => [
      describeMeals(request.day),
      describeStreak(request.day),
      ...renderNextStepUnlessRecent(request),
    ],
  },
  next_meal: {
    openings: ["My favourite subject.", "Nose to the wind.", "I've scouted ahead.", "A wolf always knows."],
    renderSentences: renderNamedSlotOrNextStep,
  },
  missed_day: {
    openings: [
      "Every wolf loses the trail now and then.",
      "No growling from me.",
      "It happens to the whole pack.",
      "One slip doesn't erase your tracks.",
    ],
    renderSentences: request => [describeYesterday(request.day), ...renderNextStepUnlessRecent(request)],
  },
  failed_check: {
    openings: [
      "The check is automated, and its nose isn't perfect.",
      "Let's sniff this out.",
      "Even a good tracker gets it wrong sometimes.",
      "The check doesn't get the last word.",
    ],
    renderSentences: ({ day }) => [describeCheckRecovery(day)],
  },
  low_motivation: {
    openings: [
      "Some days the trail is all uphill, so let's keep it small.",
      "Even wolves have slow days. One step is plenty.",
      "I hear you. An easy dish counts as much as a fancy one.",
      "You showed up, and that's the hard part.",
    ],
    renderSentences: renderNextStepUnlessRecent,
  },
  app_help: {
    openings: ["I know these woods.", "Happy to show you around.", "Here's how it goes.", "Follow me."],
    renderSentences: ({ text }) => [findHelpAnswer(text) ?? GENERAL_HELP_ANSWER],
  },
  thanks: {
    openings: ["Any time, packmate.", "That got my tail wagging.", "It's what a pack is for.", "Glad to be here."],
    renderSentences: renderNextStepUnlessRecent,
  },
  other: {
    openings: [
      "I didn't understand that one.",
      "Head tilt: I didn't understand that.",
      "I lost the scent there, and didn't understand.",
      "Sorry, this wolf didn't understand.",
    ],
    // The referral covers health messages that the input filter does not detect.
    renderSentences: () => [
      "Ask me how your day is going, what's next or how the app works.",
      "If it's about your health or how you're feeling, please talk to a doctor or someone you trust.",
    ],
  },
};
