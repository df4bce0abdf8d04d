import type { DateRange } from "@triplate/contract";
import { prepareQuery, type Database } from "../../shared/database";

/** Resolves to PlannedMeal[] as JSON text. */
type PlanReader = (userId: string, range: DateRange) => Promise<string>;

// PostgreSQL renders the JSON, so that the event loop neither parses nor serializes the rows.
const PLAN_QUERY = `
  select array_to_json(array(
    select meal from (
      select id, user_id as "userId", date, slot, dish_id as "dishId", status, latest_clip as "latestClip",
        to_char(updated_at at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"') as "updatedAt"
      from planned_meals
      where user_id = $1 and date between $2 and $3
    ) as meal
    order by date, slot
  ))::text as json
`;

export function createPlanReader(database: Database): PlanReader {
  const queryPlan = prepareQuery<{ json: string }>(database, "plan", PLAN_QUERY);
  return async function readPlan(userId, { from, to }) {
    const [plan] = await queryPlan(userId, from, to);
    return plan!.json;
  };
}
