import { VERDICTS } from "@triplate/contract";
import { millisecondsInDay } from "date-fns/constants";
import { z } from "zod";
import type { App } from "../../api/src/shared/http";
import { clockOffsetMs } from "./adjustableClock";
import type { DevState } from "./devState";
import { INBOX_URL, TEST_LOGINS } from "./environment";
import { nextVerdict } from "./simulatedVerdict";

const MAX_ADVANCE_MS = 366 * millisecondsInDay;

const nextVerdictSchema = z.object({ verdict: z.enum(VERDICTS).nullable() });
const clockAdvanceSchema = z.object({ advanceMs: z.int().positive().max(MAX_ADVANCE_MS) });

/** The routes of the dev panel. They need no token. */
export function registerDevRoutes(app: App, publicUrl: string): void {
  function getDevState(): DevState {
    return {
      clockOffsetMs: clockOffsetMs.readValue(),
      nextVerdict: nextVerdict.readValue(),
      inboxUrl: INBOX_URL,
      consoleUrl: `${publicUrl}/console/`,
      testLogins: TEST_LOGINS,
    };
  }

  app.get("/dev/state", getDevState);

  app.put("/dev/next-verdict", { schema: { body: nextVerdictSchema } }, request => {
    nextVerdict.writeValue(request.body.verdict);
    return getDevState();
  });

  app.post("/dev/clock", { schema: { body: clockAdvanceSchema } }, request => {
    clockOffsetMs.writeValue(clockOffsetMs.readValue() + request.body.advanceMs);
    return getDevState();
  });

  app.delete("/dev/clock", () => {
    clockOffsetMs.writeValue(0);
    return getDevState();
  });
}
