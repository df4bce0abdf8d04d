import capture from "./locales/en/capture.json";
import catalog from "./locales/en/catalog.json";
import checkResult from "./locales/en/checkResult.json";
import coach from "./locales/en/coach.json";
import common from "./locales/en/common.json";
import errors from "./locales/en/errors.json";
import nutrition from "./locales/en/nutrition.json";
import onboarding from "./locales/en/onboarding.json";
import plan from "./locales/en/plan.json";
import premium from "./locales/en/premium.json";
import reminders from "./locales/en/reminders.json";
import settings from "./locales/en/settings.json";
import streak from "./locales/en/streak.json";
import today from "./locales/en/today.json";
import welcome from "./locales/en/welcome.json";

export const englishResources = {
  capture,
  catalog,
  checkResult,
  coach,
  common,
  errors,
  nutrition,
  onboarding,
  plan,
  premium,
  reminders,
  settings,
  streak,
  today,
  welcome,
};
