import { useQuery, type UseQueryResult } from "@tanstack/react-query";
import {
  dayRecordSchema,
  streakStatsSchema,
  type DateRange,
  type DayRecord,
  type LocalDate,
  type StreakStats,
} from "@triplate/contract";
import type { AxiosInstance } from "axios";
import { useMemo } from "react";
import { getCurrentDateRange, useApiClient } from "@/shared/api";
import { useCurrentTime, useServices } from "@/shared/services";
import { buildCalendar, deriveDayStates, expireStreak, type Calendar } from "./calendar";

async function fetchDays(api: AxiosInstance, range: DateRange): Promise<DayRecord[]> {
  return dayRecordSchema.array().parse((await api.get("/days", { params: range })).data);
}

export function useCalendar(): Calendar {
  const api = useApiClient();
  const { clock } = useServices();
  const currentTime = useCurrentTime();
  // The key holds no dates, so the cached deadlines are still found offline on a later day.
  const { data: days } = useQuery({
    queryKey: ["days", "current"],
    queryFn: () => fetchDays(api, getCurrentDateRange(clock)),
  });
  return useMemo(() => buildCalendar(days ?? [], currentTime), [days, currentTime]);
}

export function useDay(date: LocalDate): { record: DayRecord | undefined; isOpen: boolean } {
  const { days, openDates } = useCalendar();
  return { record: days.find(day => day.date === date), isOpen: openDates.includes(date) };
}

export function useDaysQuery(range: DateRange): UseQueryResult<DayRecord[]> {
  const api = useApiClient();
  const currentTime = useCurrentTime();
  return useQuery({
    queryKey: ["days", range],
    queryFn: () => fetchDays(api, range),
    select: days => deriveDayStates(days, currentTime),
  });
}

export function useStreakQuery(): UseQueryResult<StreakStats> {
  const api = useApiClient();
  const { openDates } = useCalendar();
  return useQuery({
    queryKey: ["streak"],
    queryFn: async () => streakStatsSchema.parse((await api.get("/streak")).data),
    select: streak => expireStreak(streak, openDates),
  });
}
