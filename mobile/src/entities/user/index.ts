export { formatTimeZone, isSameTimeZone, useDeviceTimeZone } from "./model/timeZones";
export { usePremiumStatus } from "./model/usePremiumStatus";
export { useSettingsQuery, useUpdateSettings, useUserQuery } from "./model/userQueries";
export { Disclaimers } from "./ui/Disclaimers";
export { MealTimeRow } from "./ui/MealTimeRow";
export { TimeZoneRow } from "./ui/TimeZoneRow";
