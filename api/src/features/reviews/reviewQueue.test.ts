import { eq } from "drizzle-orm";
import { afterAll, beforeEach, describe, expect, it, vi } from "vitest";
import { approveReview, fetchMeal, openReview, uploadClip } from "../../../../test/clips";
import { createFakeMealChecker } from "../../../../test/fakes/fakeMealChecker";
import {
  createTestApi,
  createTestUser,
  createUniqueEmail,
  planMeal,
  REVIEWER_EMAIL,
  TEST_TIME,
} from "../../../../test/support";
import { createMessageReport } from "../../../../test/support/testCoach";
import { extractFrames } from "../../shared/video/extractFrames";
import { runCheckJob } from "../checks";
import { messageReports } from "../coach";
import { users } from "../users";
import { reviewRequests } from "./models";
import { notifyReviewers } from "./notifyReviewers";

// No worker runs, because its cron would send e-mails too.
const api = await createTestApi({ environment: { LOG_LEVEL: "silent" } });
afterAll(api.closeApi);
const reviewer = await createTestUser(api, { email: REVIEWER_EMAIL });
const mealChecker = createFakeMealChecker();
mealChecker.setVerdict("no_match");

let user;
beforeEach(async () => {
  api.clock.setTime(TEST_TIME);
  await api.database.delete(reviewRequests);
  await api.database.delete(messageReports);
  user = await createTestUser(api);
});

async function createOpenReview(mealOwner, mealOptions) {
  const meal = await planMeal(mealOwner, mealOptions);
  const { clipId } = (await uploadClip(api, mealOwner, meal.id)).json();
  await runCheckJob({ ...api, mealChecker, extractFrames }, { clipId, attemptCount: 0 });
  return openReview(mealOwner, await fetchMeal(mealOwner, meal));
}

describe("GET /reviews", () => {
  async function fetchQueue() {
    return (await reviewer.sendRequest("GET", "/reviews?state=open")).json();
  }

  it("includes the dish and the automated verdict", async () => {
    const review = await createOpenReview(user, { dishId: "udon" });

    expect(await fetchQueue()).toEqual([
      {
        ...review,
        dish: { id: "udon", name: expect.any(String), photoUrl: expect.stringContaining("udon") },
        check: expect.objectContaining({ verdict: "no_match" }),
      },
    ]);
  });

  it("orders reviews by createdAt", async () => {
    api.clock.advanceTime({ minutes: 1 });
    const newerReview = await createOpenReview(user);
    api.clock.setTime(TEST_TIME);
    const olderReview = await createOpenReview(user, { slot: "dinner" });

    expect((await fetchQueue()).map(item => item.id)).toEqual([olderReview.id, newerReview.id]);
  });

  it("omits resolved reviews", async () => {
    await approveReview(reviewer, (await createOpenReview(user)).id);

    expect(await fetchQueue()).toEqual([]);
  });

  it("omits the reviewer's own meals", async () => {
    await createOpenReview(reviewer);

    expect(await fetchQueue()).toEqual([]);
  });

  it("omits accounts that await deletion", async () => {
    await createOpenReview(user);
    await api.database
      .update(users)
      .set({ deletionRequestedAt: new Date(TEST_TIME) })
      .where(eq(users.id, user.id));

    expect(await fetchQueue()).toEqual([]);
  });

  it("returns 403 to a user who is not a reviewer", async () => {
    expect((await user.sendRequest("GET", "/reviews?state=open")).statusCode).toBe(403);
  });
});

describe("notifyReviewers", () => {
  let recipient;
  beforeEach(() => {
    recipient = createUniqueEmail();
  });

  function runNotification() {
    return notifyReviewers({ ...api, config: { ...api.config, reviewerEmails: [recipient] } });
  }

  it("sends nothing for an empty queue", async () => {
    await runNotification();

    expect(api.inbox.listMails(recipient)).toEqual([]);
  });

  it("sends the console's URL when a review is open", async () => {
    await createOpenReview(user);

    await runNotification();

    expect(api.inbox.listMails(recipient)).toMatchObject([
      { text: expect.stringContaining(`${api.config.publicUrl}/console/`) },
    ]);
  });

  it("sends an e-mail when only a coach report is open", async () => {
    await createMessageReport(user, { reason: "wrong" });

    await runNotification();

    expect(api.inbox.listMails(recipient)).toMatchObject([{ text: expect.stringContaining("coach messages: 1") }]);
  });

  it.each([
    [59, 1],
    [60, 2],
  ])("with two runs %i minutes apart, sends %i in total", async (minutes, expectedCount) => {
    await createOpenReview(user);
    await runNotification();
    api.clock.advanceTime({ minutes });

    await runNotification();

    expect(api.inbox.listMails(recipient)).toHaveLength(expectedCount);
  });

  it("sends one e-mail for concurrent runs", async () => {
    await createOpenReview(user);

    await Promise.all([runNotification(), runNotification()]);

    expect(api.inbox.listMails(recipient)).toHaveLength(1);
  });

  it("retries a failed delivery in the next run", async () => {
    await createOpenReview(user);
    vi.spyOn(api.mailer, "sendMail").mockRejectedValueOnce(new Error("SMTP server is unavailable"));
    await runNotification();

    await runNotification();

    expect(api.inbox.listMails(recipient)).toHaveLength(1);
  });
});
