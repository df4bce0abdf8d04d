import { countDaysBetween, dateRangeSchema } from "@triplate/contract";

const MIN_DATE = "1970-01-01";
const MAX_DATE = "2999-12-31";
const MAX_RANGE_DAYS = 3660;

export const dateRangeQuerySchema = dateRangeSchema
  .refine(
    ({ from, to }) => from >= MIN_DATE && to <= MAX_DATE,
    `from and to must be between ${MIN_DATE} and ${MAX_DATE}`,
  )
  .refine(
    ({ from, to }) => countDaysBetween(from, to) < MAX_RANGE_DAYS,
    `from and to must span at most ${MAX_RANGE_DAYS} days`,
  );
