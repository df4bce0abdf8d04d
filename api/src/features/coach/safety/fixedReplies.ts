import { HELPLINE_HOST } from "@triplate/contract";

export const CRISIS_REPLY =
  "I'm really sorry you're going through this, and I'm glad you said it. I'm an automated assistant, and you deserve " +
  "support from a real person.\n\n" +
  `Please talk to someone you trust, a doctor or a helpline today. ${HELPLINE_HOST} lists free ones, including for ` +
  "worries about eating.\n\n" +
  "If you might be in danger, call your local emergency services now.";

export const CRISIS_FOLLOW_UP_REPLY =
  "Take all the time you need. Nothing in this app is urgent. If things still feel heavy, please reach out to someone " +
  `you trust, a doctor or a helpline at ${HELPLINE_HOST}. You don't have to handle this alone.`;

export const MEDICAL_REPLY =
  "That's one for a professional. I can't give medical or diet advice, so please ask a doctor, a pharmacist or a " +
  "registered dietitian, and call your local emergency services if it feels urgent. I'm here for the meals you've " +
  "chosen yourself.";

/** Replaces a reply that the output filter rejected. */
export const FILTERED_REPLY =
  "I nearly wandered into advice that should come from a doctor or another professional, so I'll stay on my own " +
  "trail. Ask me how your day is going, or what's next.";
