import type { CheckResult } from "@triplate/contract";

/** The response of every /dev route. */
export interface DevState {
  /** The server's clock minus the system clock. */
  clockOffsetMs: number;
  nextVerdict: CheckResult["verdict"] | null;
  inboxUrl: string;
  consoleUrl: string;
  testLogins: { user: string; reviewer: string };
}
