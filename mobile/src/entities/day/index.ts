export { useCalendar, useDay, useDaysQuery, useStreakQuery } from "./model/dayQueries";
export { useDayName } from "./model/useDayName";
export { useDayRollover } from "./model/useDayRollover";
export { useDeadlineText } from "./model/useDeadlineText";
export { PendingReviewNote } from "./ui/PendingReviewNote";
