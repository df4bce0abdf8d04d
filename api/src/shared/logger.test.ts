import { DrizzleQueryError } from "drizzle-orm";
import { describe, expect, it } from "vitest";
import { createLogger } from "./logger";

function captureLogLine(entry: object) {
  let output = "";
  createLogger("info", { write: line => (output += line) }).error(entry);
  return output;
}

describe("createLogger", () => {
  it.each([
    ["query parameters", new DrizzleQueryError("insert into messages values ($1)", ["private-value"])],
    ["a parameter that resembles a stack frame", new DrizzleQueryError("select $1", ["\n    at private-value"])],
    ["parsed input", new SyntaxError('Unexpected token in "private-value"')],
    ["an e-mail address", new Error("550 <private-value@example.com> rejected")],
    ["an e-mail address in the cause", new Error("failed", { cause: new Error("private-value@example.com") })],
  ])("omits %s", (_, error) => {
    expect(captureLogLine({ err: error }) + captureLogLine(error)).not.toContain("private-value");
  });

  it("keeps the type, code, message and stack of a runtime error", () => {
    const error = Object.assign(new TypeError("path must be a string"), { code: "ERR_INVALID_ARG_TYPE" });

    expect(JSON.parse(captureLogLine({ err: error })).err).toEqual({
      type: "TypeError",
      code: "ERR_INVALID_ARG_TYPE",
      message: "path must be a string",
      stack: expect.stringContaining("logger.test.ts"),
    });
  });
});
