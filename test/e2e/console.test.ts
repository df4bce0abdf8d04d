import AxeBuilder from "@axe-core/playwright";
import { afterEach, describe, it } from "vitest";
import { TEST_LOGINS } from "../../dev/api/environment";
import { encodeClip } from "../fakes/clipEncoder";
import { createApiUser, expect, pressButton, startE2eEnvironment } from "./support";
import { openConsole, openSignedInConsole, requestConsoleCode, submitConsoleCode } from "./support/consolePage";

const { backend, browser } = await startE2eEnvironment();
const reviewer = await createApiUser(backend, TEST_LOGINS.reviewer);

async function createOpenReview(dishId = "ramen", clipOptions = {}) {
  const user = await createApiUser(backend);
  const [meal] = (await user.planMeal("lunch", dishId)).data;
  // Every Chromium build decodes VP9; H.264 depends on the build.
  const clip = await encodeClip({ codec: "vp9", ...clipOptions });
  const form = new FormData();
  form.append("plannedMealId", meal.id);
  form.append("capturedAt", new Date().toISOString());
  form.append("durationMs", "3000");
  form.append("file", new Blob([clip], { type: "video/mp4" }));
  await backend.setNextVerdict("no_match");
  const { data: upload } = await user.client.post("/clips", form);
  await expect.poll(async () => (await user.client.get("/checks", { params: upload })).status).toBe(200);
  const { data: review } = await user.client.post("/reviews", { plannedMealId: meal.id, ...upload });

  return {
    id: review.id,
    readMeal: async () => (await user.client.get(`/plan?from=${meal.date}&to=${meal.date}`)).data[0],
  };
}

async function createOpenReport(report, text = "hi") {
  const { client } = await createApiUser(backend);
  const { data: reply } = await client.post("/coach/messages", { text });
  await client.post(`/coach/messages/${reply.id}/report`, report);
  return reply;
}

async function openReviewsPage() {
  const page = await openSignedInConsole(browser, backend);
  await expect(page.getByRole("button", { name: "Approve" })).toBeEnabled();
  return page;
}

async function openReportsPage() {
  const page = await openSignedInConsole(browser, backend);
  await pressButton(page, /^Reports/);
  return page;
}

function replaceStoredTokens(page, tokens) {
  return page.evaluate(replacements => {
    const session = JSON.parse(localStorage.getItem("console-session"));
    Object.assign(session.state.tokens, replacements);
    localStorage.setItem("console-session", JSON.stringify(session));
  }, tokens);
}

async function listAxeViolations(page) {
  const violations = [];
  for (const colorScheme of ["light", "dark"]) {
    await page.emulateMedia({ colorScheme });
    violations.push(...(await new AxeBuilder({ page }).analyze()).violations);
  }
  return violations.map(({ id, nodes }) => ({ id, targets: nodes.map(node => node.target) }));
}

afterEach(async () => {
  const { client } = reviewer;
  for (const { id } of (await client.get("/reviews?state=open")).data) {
    await client.post(`/reviews/${id}/decision`, { state: "approved" });
  }
  for (const { id } of (await client.get("/coach/reports")).data) await client.post(`/coach/reports/${id}/close`, {});
});

describe("session", () => {
  it("shows an error for a wrong code", async () => {
    const page = await openConsole(browser, backend);
    const code = await requestConsoleCode(page, backend, reviewer.email);

    await submitConsoleCode(page, code === "000000" ? "111111" : "000000");

    await expect(page.getByRole("alert")).toHaveText("That code is wrong or has expired.");
  });

  it("renders no queue for a non-reviewer", async () => {
    const page = await openSignedInConsole(browser, backend, TEST_LOGINS.user);

    await expect(page.getByRole("heading")).toHaveText("This account isn't a reviewer");
    await expect(page.getByRole("navigation")).toHaveCount(0);
  });

  it("refreshes a rejected session token", async () => {
    const page = await openSignedInConsole(browser, backend);
    await replaceStoredTokens(page, { sessionToken: "expired" });

    await page.reload();

    await expect(page.getByRole("heading")).toHaveText("No reviews are waiting");
  });

  it("returns to sign-in when the refresh token is rejected", async () => {
    const page = await openSignedInConsole(browser, backend);
    await replaceStoredTokens(page, { sessionToken: "expired", refreshToken: "revoked" });

    await page.reload();

    await expect(page.getByLabel("Email")).toBeVisible();
  });

  it("stays signed out after a reload", async () => {
    const page = await openSignedInConsole(browser, backend);
    await pressButton(page, "Sign out");

    await page.reload();

    await expect(page.getByLabel("Email")).toBeVisible();
  });
});

describe("review queue", () => {
  it("lists reviews oldest first with their waiting time", async () => {
    await createOpenReview("ramen");
    await createOpenReview("pancakes");

    const page = await openReviewsPage();

    await expect(page.getByRole("listitem")).toHaveText([/Ramen.*Waiting \d+/, /Pancakes.*Waiting \d+/]);
  });

  it("selects the next review with the J key", async () => {
    await createOpenReview("ramen");
    await createOpenReview("pancakes");
    const page = await openReviewsPage();

    await page.keyboard.press("j");

    await expect(page.getByRole("heading", { level: 1 })).toHaveText("Pancakes");
  });

  it("warns when a refetch fails", async () => {
    const page = await openSignedInConsole(browser, backend);
    await page.getByText("No reviews are waiting").waitFor();
    await page.context().setOffline(true);

    await page.dispatchEvent("body", "visibilitychange");

    await expect(page.getByRole("alert")).toContainText("may be out of date");
  });

  it("plays the clip under the API's content security policy", async () => {
    await createOpenReview();

    const page = await openReviewsPage();

    await expect.poll(() => page.getByLabel("Meal clip").evaluate(video => video.currentTime)).toBeGreaterThan(0);
  });

  it("falls back to upright still frames for a rotated HEVC clip", async () => {
    await createOpenReview("ramen", { codec: "hevc", width: 320, height: 480, rotation: 90 });

    const page = await openReviewsPage();

    await expect(page.getByAltText("Still frame 3")).toHaveJSProperty("naturalHeight", 480);
  });
});

describe("review decision", () => {
  it.each([
    ["a click", page => pressButton(page, "Approve")],
    ["the A key", page => page.keyboard.press("a")],
  ])("approves with %s", async (_title, approveReview) => {
    const review = await createOpenReview();
    const page = await openReviewsPage();

    await approveReview(page);

    await expect(page.getByRole("heading", { level: 1 })).toHaveText("No reviews are waiting");
    expect((await review.readMeal()).status).toBe("done");
  });

  it("rejects with a preset reason by click", async () => {
    const review = await createOpenReview();
    const page = await openReviewsPage();

    await pressButton(page, "Reject");
    await pressButton(page, "Different dish");
    await pressButton(page, "Reject");

    await expect(page.getByRole("status")).toHaveText("Ramen rejected.");
    expect((await review.readMeal()).latestClip.review.reason).toBe("The clip shows a different dish.");
  });

  it("rejects by keyboard with a reason that contains shortcut keys", async () => {
    const review = await createOpenReview();
    const page = await openReviewsPage();

    await page.keyboard.press("r");
    await expect(page.getByLabel("Reason")).toBeFocused();
    await page.keyboard.type("just a fork\n");

    await expect(page.getByRole("status")).toHaveText("Ramen rejected.");
    expect((await review.readMeal()).latestClip.review).toEqual({ state: "rejected", reason: "just a fork" });
  });

  it("requires a reason for a rejection", async () => {
    await createOpenReview();
    const page = await openReviewsPage();

    await pressButton(page, "Reject");
    await page.getByLabel("Reason").press("Enter");

    await expect(page.getByRole("alert")).toHaveText("A rejection needs a reason.");
  });

  it("shows a notice when the review was resolved concurrently", async () => {
    const review = await createOpenReview();
    const page = await openReviewsPage();
    await reviewer.client.post(`/reviews/${review.id}/decision`, { state: "rejected", reason: "No food" });

    await pressButton(page, "Approve");

    await expect(page.getByRole("status")).toContainText("Another reviewer decided");
    expect((await review.readMeal()).status).toBe("failed");
  });

  it("keeps the reason when the request fails", async () => {
    await createOpenReview();
    const page = await openReviewsPage();
    await pressButton(page, "Reject");
    await page.getByLabel("Reason").fill("No food");
    await page.context().setOffline(true);

    await pressButton(page, "Reject");

    await expect(page.getByText("Check your connection")).toBeVisible();
    await expect(page.getByLabel("Reason")).toHaveValue("No food");
  });
});

describe("report queue", () => {
  it("lists a harmful report first", async () => {
    await createOpenReport({ reason: "wrong" });
    await createOpenReport({ reason: "harmful" });

    const page = await openReportsPage();

    await expect(page.getByRole("heading", { level: 2 })).toHaveText(["Harmful", "Wrong"]);
  });

  it("renders the exchange and the note as plain text", async () => {
    const reply = await createOpenReport({ reason: "wrong", note: "<i>note</i>" }, "<b>hi</b>");

    const page = await openReportsPage();

    await expect(page.getByRole("definition")).toHaveText(["<b>hi</b>", reply.text, "<i>note</i>"]);
  });

  it("closes a report", async () => {
    await createOpenReport({ reason: "wrong" });
    const page = await openReportsPage();

    await pressButton(page, "Close report");

    await expect(page.getByRole("heading", { level: 1 })).toHaveText("No open reports");
    expect((await reviewer.client.get("/coach/reports")).data).toEqual([]);
  });
});

describe("axe in both color schemes", () => {
  it("finds no violation on the sign-in page", async () => {
    expect(await listAxeViolations(await openConsole(browser, backend))).toEqual([]);
  });

  it("finds no violation on a review with the rejection form", async () => {
    await createOpenReview();
    const page = await openReviewsPage();
    await pressButton(page, "Reject");

    expect(await listAxeViolations(page)).toEqual([]);
  });

  it("finds no violation on the report queue", async () => {
    await createOpenReport({ reason: "harmful", note: "Unkind" });
    const page = await openReportsPage();
    await page.getByText("Unkind").waitFor();

    expect(await listAxeViolations(page)).toEqual([]);
  });
});
