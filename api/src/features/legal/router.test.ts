import { afterAll, expect, it } from "vitest";
import { createTestApi } from "../../../../test/support";

const api = await createTestApi();
afterAll(api.closeApi);

it.each([
  ["/privacy", "Privacy"],
  ["/terms", "Terms"],
])("serves %s as HTML without a token", async (url, title) => {
  const response = await api.app.inject(url);

  expect(response.statusCode).toBe(200);
  expect(response.headers["content-type"]).toBe("text/html; charset=utf-8");
  expect(response.body).toContain(`<title>${title} – Triplate</title>`);
});
