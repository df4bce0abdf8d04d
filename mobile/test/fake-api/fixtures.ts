import { DEFAULT_MEAL_TIMES } from "@triplate/contract";

export const API_BASE_URL = "https://api.triplate.test";
export const START_TIME = "2027-01-13T10:00:00.000Z";
export const YESTERDAY = "2027-01-12";
export const TODAY = "2027-01-13";
export const TOMORROW = "2027-01-14";

export function createUser(overrides = {}) {
  return {
    id: "5f0c1b0e-8a52-4c57-9d0b-3f6f2f1c7a01",
    authId: "email:ann@example.com",
    email: "ann@example.com",
    displayName: null,
    timeZone: "UTC",
    createdAt: "2026-12-01T09:00:00.000Z",
    onboarded: true,
    premium: false,
    premiumUntil: null,
    deletionRequestedAt: null,
    ...overrides,
  };
}

export function createSettings() {
  return { timeZone: "UTC", ...DEFAULT_MEAL_TIMES, remindersOn: { breakfast: true, lunch: true, dinner: true } };
}

function createDish(id, name, mealTypes, kcal, tags) {
  const photoUrl = `${API_BASE_URL}/pictures/${id}.webp`;
  return { id, name, mealTypes, kcal, tags, photoUrl, proteinG: 20, carbsG: 50, fatG: 10, active: true };
}

export function createDishes() {
  return [
    createDish("caesar-salad", "Caesar salad", ["lunch"], 420, ["salad", "chicken"]),
    createDish("oatmeal", "Oatmeal", ["breakfast"], 300, ["porridge", "vegetarian"]),
    createDish("pancakes", "Pancakes", ["breakfast"], 520, ["sweet"]),
    createDish("ramen", "Ramen", ["lunch", "dinner"], 550, ["japanese", "noodles"]),
    createDish("sandwich", "Sandwich", ["breakfast", "lunch"], 380, ["everyday"]),
    createDish("spaghetti-bolognese", "Spaghetti bolognese", ["dinner"], 680, ["italian", "pasta"]),
    createDish("stew", "Stew", ["lunch", "dinner"], 450, ["everyday"]),
    createDish("vegetable-soup", "Vegetable soup", ["lunch", "dinner"], 180, ["vegetarian"]),
  ];
}
