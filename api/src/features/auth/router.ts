import {
  appleSignInRequestSchema,
  emailSignInRequestSchema,
  googleSignInRequestSchema,
  refreshRequestSchema,
  signInResponseSchema,
  tokenPairSchema,
  type SignInResponse,
} from "@triplate/contract";
import { secondsInHour } from "date-fns/constants";
import type { FastifyRequest } from "fastify";
import { z } from "zod";
import type { App } from "../../shared/http";
import { createRateLimiter } from "../../shared/rateLimiter";
import { serializeUser, type UserRow } from "../users";
import { resolveEmailUser, resolveIdentityUser } from "./accounts";
import { registerAuthenticationHooks } from "./authentication";
import { verifyAppleIdentity, verifyGoogleIdentity, type IdTokenDependencies, type VerifiedIdentity } from "./idTokens";
import { createSession, refreshSession, revokeSession } from "./sessions";
import { consumeSignInCode, sendSignInCode, type SignInCodeDependencies } from "./signInCodes";
import { createTokenSigner } from "./tokens";

const UNUSED_CODES_PER_HOUR = 5;

/** Also adds `app.authenticateUser` and `app.authenticateReviewer`, so it must precede the other routers. */
export async function registerAuthRoutes(
  app: App,
  dependencies: SignInCodeDependencies & IdTokenDependencies,
): Promise<void> {
  const { config, database, clock } = dependencies;
  const sessionDependencies = { database, clock, tokenSigner: await createTokenSigner(config.sessionSecret, clock) };
  registerAuthenticationHooks(app, sessionDependencies, config.reviewerEmails);

  const windowSeconds = secondsInHour;
  const clientLimiter = createRateLimiter(database, {
    name: "sign-in",
    limit: config.signInRequestsPerHour,
    windowSeconds,
  });
  const emailLimiter = createRateLimiter(database, {
    name: "sign-in-code",
    limit: UNUSED_CODES_PER_HOUR,
    windowSeconds,
  });

  async function limitClientRequests(request: FastifyRequest): Promise<void> {
    await clientLimiter.consumePoint(request.ip);
  }

  async function signInUser(user: UserRow): Promise<SignInResponse> {
    const tokens = await createSession(sessionDependencies, user.id);
    return { ...tokens, user: serializeUser(user, clock.getCurrentTime()) };
  }

  async function signInIdentity(identity: VerifiedIdentity): Promise<SignInResponse> {
    return signInUser(await resolveIdentityUser(database, identity, clock.getCurrentTime()));
  }

  app.post(
    "/auth/email",
    {
      preHandler: limitClientRequests,
      schema: {
        summary: "Request a sign-in code, or sign in with one",
        body: emailSignInRequestSchema,
        response: { 200: signInResponseSchema, 202: z.object({}) },
      },
    },
    async (request, reply) => {
      const { email, code } = request.body;
      if (code === undefined) {
        await emailLimiter.consumePoint(email);
        await sendSignInCode(dependencies, email);
        return reply.status(202).send({});
      }
      await consumeSignInCode(dependencies, email, code);
      await emailLimiter.resetPoints(email);
      return signInUser(await resolveEmailUser(database, email, clock.getCurrentTime()));
    },
  );

  app.post(
    "/auth/apple",
    {
      preHandler: limitClientRequests,
      schema: {
        summary: "Sign in with Apple",
        body: appleSignInRequestSchema,
        response: { 200: signInResponseSchema },
      },
    },
    async request => signInIdentity(await verifyAppleIdentity(dependencies, request.body)),
  );

  app.post(
    "/auth/google",
    {
      preHandler: limitClientRequests,
      schema: {
        summary: "Sign in with Google",
        body: googleSignInRequestSchema,
        response: { 200: signInResponseSchema },
      },
    },
    async request => signInIdentity(await verifyGoogleIdentity(dependencies, request.body)),
  );

  app.post(
    "/auth/refresh",
    { schema: { summary: "Rotate the tokens", body: refreshRequestSchema, response: { 200: tokenPairSchema } } },
    request => refreshSession(sessionDependencies, request.body.refreshToken),
  );

  app.post(
    "/auth/sign-out",
    { schema: { summary: "Revoke the session", body: refreshRequestSchema, response: { 204: z.undefined() } } },
    async (request, reply) => {
      await revokeSession(sessionDependencies, request.body.refreshToken);
      return reply.status(204).send();
    },
  );
}
