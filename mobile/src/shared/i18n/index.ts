export { formatLocalDate, formatMealTime, formatTime, is24HourClock, parseMealTime } from "./dateFormats";
export { i18n } from "./i18n";
