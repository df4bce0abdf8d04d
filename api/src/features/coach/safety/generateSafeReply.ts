import { classifyIntent, type Intent } from "../built-in/intents";
import type { Coach, CoachRequest } from "../coach";
import { truncateReply } from "../truncateReply";
import { classifyMessageRisk, hasPrescription } from "./filters";
import { CRISIS_FOLLOW_UP_REPLY, CRISIS_REPLY, FILTERED_REPLY, MEDICAL_REPLY } from "./fixedReplies";

const FOLLOW_UP_INTENTS: Intent[] = ["low_motivation", "thanks", "other"];

/** The message after a crisis reply usually continues the subject without repeating a term that the filter detects. */
function isCrisisFollowUp({ text, history }: CoachRequest): boolean {
  return history.at(-1)?.coachText === CRISIS_REPLY && FOLLOW_UP_INTENTS.includes(classifyIntent(text));
}

/** Applies the input filter, the output filter and the length limit around any `coach`. */
export async function generateSafeReply(coach: Coach, request: CoachRequest): Promise<string> {
  const risk = classifyMessageRisk(request.text);
  if (risk === "crisis") return CRISIS_REPLY;
  if (risk === "medical") return MEDICAL_REPLY;
  if (isCrisisFollowUp(request)) return CRISIS_FOLLOW_UP_REPLY;

  // A language model would otherwise answer a filtered question when the user insists.
  const history = request.history.filter(exchange => classifyMessageRisk(exchange.userText) === "none");
  const reply = await coach.generateReply({ ...request, history });
  return hasPrescription(reply) ? FILTERED_REPLY : truncateReply(reply);
}
