import {
  countDaysBetween,
  FREE_NUTRITION_HISTORY_DAYS,
  isPremiumActive,
  listDates,
  sumNutrients,
} from "@triplate/contract";
import { localPurchaseVerifier } from "../../../dev/billing/localPurchaseVerifier";
import { createProblemResponse, fakeApi } from "./fakeApi";

export function setPremiumUntil(premiumUntil) {
  Object.assign(fakeApi.state.user, { premiumUntil, premium: isPremiumActive(premiumUntil, new Date()) });
}

async function recordPurchase({ body }) {
  const purchase = await localPurchaseVerifier.verifyReceipt(body.receipt);
  if (purchase.purchaserId !== fakeApi.state.user.id) return createProblemResponse("purchase_linked_to_other_account");
  setPremiumUntil(purchase.isRefunded ? null : purchase.expiresAt.toISOString());
  return { status: 200, body: fakeApi.state.user };
}

function getNutrition({ query }) {
  const { user, meals, dishes } = fakeApi.state;
  if (!user.premium && countDaysBetween(query.from, query.to) >= FREE_NUTRITION_HISTORY_DAYS) {
    return createProblemResponse("history_limit_exceeded");
  }
  const days = listDates(query).map(date => {
    const doneMeals = meals.filter(meal => meal.date === date && meal.status === "done");
    return { date, ...sumNutrients(doneMeals.map(meal => dishes.find(dish => dish.id === meal.dishId))) };
  });
  return { status: 200, body: { days, total: sumNutrients(days) } };
}

export function installPremiumHandlers() {
  fakeApi.setHandler("POST /purchases", recordPurchase);
  fakeApi.setHandler("GET /nutrition", getNutrition);
}
