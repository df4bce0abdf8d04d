import { z } from "zod";
import { userSchema } from "./users";

export const SIGN_IN_CODE_LENGTH = 6;

export const emailSchema = z.string().trim().toLowerCase().max(254).pipe(z.email());

export const signInCodeSchema = z
  .string()
  .max(32)
  .transform(code => code.replace(/[\s-]/g, ""))
  .pipe(z.string().regex(/^\d{6}$/, `code must have ${SIGN_IN_CODE_LENGTH} digits`));

export const emailSignInRequestSchema = z.object({ email: emailSchema, code: signInCodeSchema.optional() });

const idTokenSchema = z.string().min(1).max(8192);

export const appleSignInRequestSchema = z.object({
  idToken: idTokenSchema,
  /** The raw nonce. The ID token holds its SHA-256 digest in hexadecimal. */
  nonce: z.string().min(1).max(256),
  displayName: z.string().trim().max(200).optional(),
});
export type AppleSignInRequest = z.infer<typeof appleSignInRequestSchema>;

export const googleSignInRequestSchema = z.object({ idToken: idTokenSchema });
export type GoogleSignInRequest = z.infer<typeof googleSignInRequestSchema>;

/** Body of POST /auth/refresh and POST /auth/sign-out. */
export const refreshRequestSchema = z.object({ refreshToken: z.string().min(1).max(512) });

export const tokenPairSchema = z.object({ sessionToken: z.string(), refreshToken: z.string() });
export type TokenPair = z.infer<typeof tokenPairSchema>;

export const signInResponseSchema = tokenPairSchema.extend({ user: userSchema });
export type SignInResponse = z.infer<typeof signInResponseSchema>;
