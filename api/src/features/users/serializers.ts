import { isPremiumActive, type Settings, type User } from "@triplate/contract";
import type { UserRow } from "./models";

export function serializeUser(user: UserRow, currentTime: Date): User {
  return {
    id: user.id,
    authId: user.authId,
    email: user.email,
    displayName: user.displayName,
    timeZone: user.timeZone,
    createdAt: user.createdAt.toISOString(),
    onboarded: user.onboarded,
    premium: isPremiumActive(user.premiumUntil, currentTime),
    premiumUntil: user.premiumUntil?.toISOString() ?? null,
    deletionRequestedAt: user.deletionRequestedAt?.toISOString() ?? null,
  };
}

export function serializeSettings({ timeZone, mealTimes, remindersOn }: UserRow): Settings {
  return { timeZone, ...mealTimes, remindersOn };
}
