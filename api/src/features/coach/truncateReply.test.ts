import fc from "fast-check";
import { describe, expect, it } from "vitest";
import { truncateReply } from "./truncateReply";

describe("truncateReply", () => {
  it("returns a text of exactly 600 characters unchanged", () => {
    const text = `${"a".repeat(599)}.`;

    expect(truncateReply(text)).toBe(text);
  });

  it("drops the sentence that crosses the limit", () => {
    const expected = "Lunch is next! ".repeat(39).trimEnd();

    expect(truncateReply(`${expected} It takes 2.5 minutes to cook.`)).toBe(expected);
  });

  it("ends an overlong first sentence with an ellipsis at a grapheme boundary", () => {
    expect(truncateReply("🐺".repeat(400))).toBe(`${"🐺".repeat(299)}…`);
  });

  it("never exceeds 600 characters", () => {
    const textArbitrary = fc.string({ unit: fc.constantFrom("word ", "End. ", "🐺", "\n", "é"), size: "large" });

    fc.assert(
      fc.property(textArbitrary, text => truncateReply(text).length <= 600),
      { seed: 1 },
    );
  });
});
