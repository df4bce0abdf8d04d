import { formatDistanceStrict } from "date-fns";

export function formatWaitingTime(createdAt: string, currentTimeMs: number): string {
  return `Waiting ${formatDistanceStrict(createdAt, currentTimeMs)}`;
}
