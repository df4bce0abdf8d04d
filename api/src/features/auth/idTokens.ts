import { createHash } from "node:crypto";
import { emailSchema, type AppleSignInRequest, type GoogleSignInRequest } from "@triplate/contract";
import { createRemoteJWKSet, errors, jwtVerify, type JWTPayload, type JWTVerifyGetKey } from "jose";
import type { Clock } from "../../shared/clock";
import type { Config } from "../../shared/config";
import type { Logger } from "../../shared/logger";
import { ProblemError } from "../../shared/problem";
import type { IdentityProvider } from "./models";

const ISSUERS: Record<IdentityProvider, string[]> = {
  apple: ["https://appleid.apple.com"],
  google: ["https://accounts.google.com", "accounts.google.com"],
};

// Any other error means that the provider's key set could not be fetched.
const INVALID_TOKEN_ERRORS = [
  errors.JOSEAlgNotAllowed,
  errors.JOSENotSupported,
  errors.JWKSMultipleMatchingKeys,
  errors.JWKSNoMatchingKey,
  errors.JWSInvalid,
  errors.JWSSignatureVerificationFailed,
  errors.JWTClaimValidationFailed,
  errors.JWTExpired,
  errors.JWTInvalid,
];

export type IdentityKeySets = Record<IdentityProvider, JWTVerifyGetKey>;

export interface IdTokenDependencies {
  config: Config;
  clock: Clock;
  logger: Logger;
  identityKeySets: IdentityKeySets;
}

export interface VerifiedIdentity {
  provider: IdentityProvider;
  subject: string;
  /** Undefined unless the provider has verified the address. */
  email?: string;
  displayName?: string;
}

/** Each key set is fetched on first use. */
export function createIdentityKeySets(): IdentityKeySets {
  return {
    apple: createRemoteJWKSet(new URL("https://appleid.apple.com/auth/keys")),
    google: createRemoteJWKSet(new URL("https://www.googleapis.com/oauth2/v3/certs")),
  };
}

async function verifyIdToken(
  { config, clock, logger, identityKeySets }: IdTokenDependencies,
  provider: IdentityProvider,
  idToken: string,
): Promise<JWTPayload & { sub: string }> {
  const audience = provider === "apple" ? config.appleAudiences : config.googleAudiences;
  if (audience.length === 0) throw new ProblemError("invalid_id_token", `no audience is configured for ${provider}`);

  try {
    const { payload } = await jwtVerify<{ sub: string }>(idToken, identityKeySets[provider], {
      algorithms: ["RS256"],
      issuer: ISSUERS[provider],
      audience,
      requiredClaims: ["sub", "exp"],
      currentDate: clock.getCurrentTime(),
    });
    return payload;
  } catch (error) {
    if (error instanceof Error && INVALID_TOKEN_ERRORS.some(errorClass => error instanceof errorClass)) {
      throw new ProblemError("invalid_id_token", `idToken is invalid: ${error.message}`);
    }
    logger.error({ err: error, provider }, "key set request failed");
    throw new ProblemError("service_unavailable", `the key set of ${provider} is unavailable`);
  }
}

function getVerifiedEmail(claims: JWTPayload): string | undefined {
  // Apple sends email_verified as a boolean or as the string "true" or "false".
  return String(claims.email_verified) === "true" ? emailSchema.safeParse(claims.email).data : undefined;
}

export async function verifyAppleIdentity(
  dependencies: IdTokenDependencies,
  { idToken, nonce, displayName }: AppleSignInRequest,
): Promise<VerifiedIdentity> {
  const claims = await verifyIdToken(dependencies, "apple", idToken);
  if (claims.nonce !== createHash("sha256").update(nonce).digest("hex")) {
    throw new ProblemError("invalid_id_token", "the nonce claim of idToken is not the SHA-256 digest of nonce");
  }
  return { provider: "apple", subject: claims.sub, email: getVerifiedEmail(claims), displayName };
}

export async function verifyGoogleIdentity(
  dependencies: IdTokenDependencies,
  { idToken }: GoogleSignInRequest,
): Promise<VerifiedIdentity> {
  const claims = await verifyIdToken(dependencies, "google", idToken);
  const displayName = typeof claims.name === "string" ? claims.name : undefined;
  return { provider: "google", subject: claims.sub, email: getVerifiedEmail(claims), displayName };
}
