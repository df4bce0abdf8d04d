import { sql } from "drizzle-orm";
import { z } from "zod";
import type { Database } from "./database";
import type { App } from "./http";
import { ProblemError } from "./problem";

export function registerHealthRoute(app: App, { database }: { database: Database }): void {
  app.get(
    "/health",
    {
      schema: {
        summary: "Check that the server can take requests",
        response: { 200: z.object({ status: z.string() }) },
      },
    },
    async () => {
      try {
        await database.execute(sql`select 1`);
      } catch {
        throw new ProblemError("service_unavailable", "the database is unreachable");
      }
      return { status: "ok" };
    },
  );
}
