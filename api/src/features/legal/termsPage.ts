import {
  FREE_DAILY_COACH_MESSAGES,
  FREE_NUTRITION_HISTORY_DAYS,
  PREMIUM_NUTRITION_HISTORY_DAYS,
  REVIEW_REQUEST_WINDOW_DAYS,
} from "@triplate/contract";
import type { LegalPage } from "./renderPage";

export const TERMS_PAGE: LegalPage = {
  title: "Terms",
  bodyHtml: `
<p>Triplate helps you keep a habit: plan three meals a day, and film each plate.</p>

<h2>Not medical advice</h2>
<p>Triplate gives no medical advice and prescribes no diet. For that, talk to a doctor or dietitian. Dish pictures are
  illustrative, and nutrition figures are for a typical serving, not for what is on your plate.</p>

<h2>Meals and streaks</h2>
<p>A meal counts when its clip passes the check or a review. Film and upload it by 03:00 the next morning, in your
  account's time zone. Three such meals hold a day, and held days in a row make your streak.</p>
<p>The check is automated and can be wrong. You can film again while the day is open, or ask a person for another look
  up to ${REVIEW_REQUEST_WINDOW_DAYS} days after the meal.</p>
<p>Please film only your own plate, and keep other people out of the picture.</p>

<h2>The coach</h2>
<p>Fen is an automated assistant, not a person. It can be wrong, and it can't help in an emergency. You can report any
  of its messages.</p>

<h2>Premium</h2>
<p>A free account has ${FREE_DAILY_COACH_MESSAGES} coach messages a day and ${FREE_NUTRITION_HISTORY_DAYS} days of
  nutrition history. Premium has unlimited messages and ${PREMIUM_NUTRITION_HISTORY_DAYS} days.</p>
<p>Where Premium is offered, your phone's app store bills it at the price shown before you buy, and it renews until you
  cancel it there. After you cancel, it stays on until the paid period ends. A refund ends it. One subscription serves
  one Triplate account at a time.</p>

<h2>Leaving</h2>
<p>You can delete your account in Settings at any time. This can't be undone, and it doesn't cancel a subscription:
  do that in the app store.</p>

<p><a href="privacy">Read about privacy</a></p>
`,
};
