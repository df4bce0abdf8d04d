import DataLoader from "dataloader";
import { and, eq, getTableColumns, isNull, sql } from "drizzle-orm";
import type { FastifyRequest } from "fastify";
import type { Database } from "../../shared/database";
import type { App } from "../../shared/http";
import { ProblemError } from "../../shared/problem";
import { users, type UserRow } from "../users";
import { sessions } from "./models";
import type { SessionDependencies } from "./sessions";

export interface AuthenticatedUser extends UserRow {
  isReviewer: boolean;
}

declare module "fastify" {
  interface FastifyInstance {
    authenticateUser: (request: FastifyRequest) => Promise<void>;
    authenticateReviewer: (request: FastifyRequest) => Promise<void>;
  }
  interface FastifyRequest {
    /** Set by the `authenticateUser` and `authenticateReviewer` hooks. */
    user: AuthenticatedUser;
  }
}

/** The requests of one event loop iteration share a query. Nothing is cached. */
function createSessionUserLoader(database: Database): DataLoader<string, UserRow | undefined> {
  // The subquery hides the array's length, which would make PostgreSQL plan every execution anew.
  const isRequested = sql`${sessions.id} = any(array(select unnest(${sql.placeholder("sessionIds")}::uuid[])))`;
  const query = database
    .select({ sessionId: sessions.id, user: getTableColumns(users) })
    .from(sessions)
    .innerJoin(users, eq(users.id, sessions.userId))
    .where(and(isRequested, isNull(users.deletionRequestedAt)))
    .prepare("session_users");

  async function loadUsers(sessionIds: readonly string[]): Promise<(UserRow | undefined)[]> {
    const rows = await query.execute({ sessionIds });
    const usersBySessionId = new Map(rows.map(row => [row.sessionId, row.user]));
    return sessionIds.map(sessionId => usersBySessionId.get(sessionId));
  }
  return new DataLoader(loadUsers, { cache: false, batchScheduleFn: dispatchBatch => setImmediate(dispatchBatch) });
}

/** Every request reads its session row, so revocation and account deletion take effect at once. */
export function registerAuthenticationHooks(
  app: App,
  { database, tokenSigner }: SessionDependencies,
  reviewerEmails: string[],
): void {
  const sessionUsers = createSessionUserLoader(database);

  async function authenticateUser(request: FastifyRequest): Promise<void> {
    const token = request.headers.authorization?.match(/^Bearer +(\S+)$/i)?.[1];
    if (!token) throw new ProblemError("unauthenticated", "the Authorization header must hold a bearer token");

    const claims = await tokenSigner.verifyToken(token, "session");
    const user = claims && (await sessionUsers.load(claims.sessionId));
    if (!user) throw new ProblemError("unauthenticated", "the session token is invalid, expired or revoked");
    request.user = { ...user, isReviewer: user.email !== null && reviewerEmails.includes(user.email) };
  }

  async function authenticateReviewer(request: FastifyRequest): Promise<void> {
    await authenticateUser(request);
    if (!request.user.isReviewer) throw new ProblemError("reviewer_required", "this route is for reviewers only");
  }

  app.decorateRequest("user");
  app.decorate("authenticateUser", authenticateUser);
  app.decorate("authenticateReviewer", authenticateReviewer);
}
