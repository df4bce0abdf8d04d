import type { DayState, MealSlot, MealStatus } from "@triplate/contract";

export interface MealSummary {
  slot: MealSlot;
  dishName: string;
  status: MealStatus;
}

/** All that a coach is told about the user. It holds no name, address or id. */
export interface DaySummary {
  /** Today's planned meals. An empty slot has no element. */
  meals: MealSummary[];
  /** The slot whose meal time is closest to the user's local time. */
  currentSlot: MealSlot;
  /** Null on the day of sign-up. `state` stays `open` until 03:00. */
  yesterday: { state: DayState; meals: MealSummary[] } | null;
  currentStreak: number;
  longestStreak: number;
}

export interface Exchange {
  userText: string;
  coachText: string;
}

export interface CoachRequest {
  text: string;
  /** The most recent exchanges, oldest first. */
  history: Exchange[];
  day: DaySummary;
}

export interface Coach {
  /** Rejects when no reply is available. The caller filters and truncates the result. */
  generateReply(request: CoachRequest): Promise<string>;
}
