import type { App } from "../../api/src/shared/http";

export interface Route {
  /** For example "GET /clips/{id}/video". */
  name: string;
  method: "GET" | "POST" | "PUT" | "DELETE";
  path: string;
  /** Whether the path, the query or the JSON body has a UUID field. */
  hasUuidInput: boolean;
}

type Operations = Record<string, { parameters?: unknown; requestBody?: unknown }>;

/** Reads the routes from the OpenAPI document, so that a new route is tested without a change to the tests. */
export async function listRoutes(app: App): Promise<Route[]> {
  const { paths } = (await app.inject("/openapi.json")).json<{ paths: Record<string, Operations> }>();
  return Object.entries(paths).flatMap(([path, operations]) =>
    Object.entries(operations).map(([lowercaseMethod, { parameters, requestBody }]) => {
      const method = lowercaseMethod.toUpperCase() as Route["method"];
      const hasUuidInput = JSON.stringify([parameters, requestBody]).includes('"format":"uuid"');
      return { name: `${method} ${path}`, method, path, hasUuidInput };
    }),
  );
}
