import type { LegalPage } from "./renderPage";

export const PRIVACY_PAGE: LegalPage = {
  title: "Privacy",
  bodyHtml: `
<p>Triplate keeps what it needs to check your meals and count your streak. It has no ads and no trackers.</p>

<h2>What is kept</h2>
<ul>
  <li><strong>Your account:</strong> your email address, time zones, meal times and reminder choices. If you sign in
    with Apple or Google, also the identifier and name that they provide.</li>
  <li><strong>Your meals:</strong> the dishes you plan, the result of each check and review, and your streak.</li>
  <li><strong>Your clips:</strong> each video you submit, without sound or location, and still pictures from it. The
    check also keeps a list of numbers that describes each clip, so it can recognize your own version of a dish once a
    reviewer has approved it.</li>
  <li><strong>Your chat:</strong> your messages to Fen, its replies, and any reports you send.</li>
  <li><strong>Your subscription:</strong> the store's purchase number, its dates, and whether it was refunded.
    Triplate never sees your payment details.</li>
</ul>
<p>To limit sign-in attempts, a scrambled form of your email address and network address is kept for a short time.</p>

<h2>Who sees it</h2>
<ul>
  <li>Other users see nothing of yours.</li>
  <li>The meal check and Fen are automated, and run on the servers of whoever operates this service.</li>
  <li>If you ask for another look, a reviewer sees that clip, its dish and the check's result, but not your name or
    email address.</li>
  <li>If you report a reply from Fen, a reviewer sees that reply, the message it answered and your report, but not
    your name or email address.</li>
  <li>The people who administer the servers can access what is stored on them.</li>
</ul>
<p>Everything between the app and the server is encrypted on the way.</p>

<h2>On your phone</h2>
<p>The app keeps a copy of your plan, progress and chat so that it works offline, along with your recent clips.
  Reminders are scheduled on the phone itself. Signing out removes all of this.</p>

<h2>Get a copy</h2>
<p>In Settings, choose <strong>Export data</strong>. You get one file with all your records. It lists your clips, but
  doesn't contain the videos.</p>

<h2>Delete everything</h2>
<p>Your data is kept until you choose <strong>Delete account</strong> in Settings. You are then signed out everywhere
  at once, and your account, clips and chat are erased from the server within a day.</p>
<p>If you had a subscription, its purchase number, dates and refund status remain, with no link to you, so that a
  refunded purchase can't be used again.</p>

<p><a href="terms">Read the terms</a></p>
`,
};
