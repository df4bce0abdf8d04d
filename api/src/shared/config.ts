import { emailSchema } from "@triplate/contract";
import { z } from "zod";
import { isLoopbackHost } from "./loopback";

const MIN_SESSION_SECRET_LENGTH = 32;

export interface Config {
  databaseUrl: string;
  host: string;
  port: number;
  /** Has no trailing slash. */
  publicUrl: string;
  /** Whether plaintext requests from outside loopback are rejected. No environment variable disables it. */
  isHttpsRequired: boolean;
  trustedProxies: string[];
  sessionSecret: string;
  smtpUrl: string;
  mailFrom: string;
  reviewerEmails: string[];
  appleAudiences: string[];
  googleAudiences: string[];
  signInRequestsPerHour: number;
  clipUploadsPerHour: number;
  logLevel: string;
  dishPhotoDirectory?: string;
  /** Defined whenever `s3` is not. */
  mediaDirectory?: string;
  s3?: { endpoint: string; bucket: string; accessKey: string; secretKey: string; region?: string };
  llm?: { url: string; chatModel?: string; visionModel?: string };
}

export class ConfigError extends Error {}

/** Reports a failure of `operation`, the first use of a variable's value, as a ConfigError that names the variable. */
export async function verifyVariable(variableName: string, operation: Promise<unknown>): Promise<void> {
  await operation.catch((error: NodeJS.ErrnoException) => {
    throw new ConfigError(`${variableName} is unusable: ${error.message || error.code}`);
  });
}

type Environment = Record<string, string | undefined>;

function createListSchema(itemSchema: z.ZodType<string, string>): z.ZodType<string[], string> {
  return z
    .string()
    .transform(list => list.split(",").map(item => item.trim()))
    .transform(items => items.filter(item => item !== ""))
    .pipe(z.array(itemSchema));
}

function createUrlSchema(protocols: string[]): z.ZodURL {
  return z.url({
    protocol: new RegExp(`^(${protocols.join("|")})$`),
    error: `must be a URL with the protocol ${protocols.join(" or ")}`,
    abort: true,
  });
}

const httpUrlSchema = createUrlSchema(["https", "http"])
  .transform(url => new URL(url))
  .refine(url => url.protocol === "https:" || isLoopbackHost(url.hostname), "must be https unless its host is loopback")
  .transform(url => url.href.replace(/\/$/, ""));

const positiveIntegerSchema = z.coerce.number("must be a positive integer").int().positive();

const proxyAddressSchema = z.union(
  [z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()],
  "must be a comma-separated list of IP addresses or CIDR ranges",
);

const environmentSchema = z.object({
  DATABASE_URL: z.string().regex(/^postgres(ql)?:\/\//, "must be a URL with the protocol postgres or postgresql"),
  HOST: z.string().default("localhost"),
  PORT: positiveIntegerSchema.max(65535, "must be at most 65535"),
  PUBLIC_URL: httpUrlSchema,
  TRUST_PROXY: createListSchema(proxyAddressSchema).default([]),
  SESSION_SECRET: z
    .string()
    .min(MIN_SESSION_SECRET_LENGTH, `must have at least ${MIN_SESSION_SECRET_LENGTH} characters`),
  SMTP_URL: createUrlSchema(["smtps", "smtp"]),
  MAIL_FROM: z.string().regex(/\S@\S/, "must contain an e-mail address"),
  REVIEWER_EMAILS: createListSchema(emailSchema),
  APPLE_AUDIENCES: createListSchema(z.string()).default([]),
  GOOGLE_AUDIENCES: createListSchema(z.string()).default([]),
  SIGN_IN_REQUESTS_PER_HOUR: positiveIntegerSchema.default(120),
  CLIP_UPLOADS_PER_HOUR: positiveIntegerSchema.default(60),
  LOG_LEVEL: z.enum(["silent", "error", "warn", "info", "debug"]).default("info"),
  DISH_PHOTO_DIR: z.string().optional(),
  MEDIA_DIR: z.string().optional(),
  S3_ENDPOINT: httpUrlSchema.optional(),
  S3_BUCKET: z.string().default(""),
  S3_ACCESS_KEY: z.string().default(""),
  S3_SECRET_KEY: z.string().default(""),
  S3_REGION: z.string().optional(),
  LLM_URL: httpUrlSchema.optional(),
  LLM_CHAT_MODEL: z.string().optional(),
  LLM_VISION_MODEL: z.string().optional(),
});

const S3_VARIABLES = ["S3_ENDPOINT", "S3_BUCKET", "S3_ACCESS_KEY", "S3_SECRET_KEY"];

/** Lists the variables that are required because of the presence or absence of others. */
function listDependentVariables(variables: Environment): string[] {
  const storageVariables = S3_VARIABLES.some(name => name in variables) ? S3_VARIABLES : ["MEDIA_DIR"];
  const hasLlmModel = "LLM_CHAT_MODEL" in variables || "LLM_VISION_MODEL" in variables;
  return hasLlmModel ? [...storageVariables, "LLM_URL"] : storageVariables;
}

/** Throws a ConfigError with one line per missing or invalid variable. The message contains no values. */
export function loadConfig(environment: Environment): Config {
  const variables = Object.fromEntries(Object.entries(environment).filter(([, value]) => value?.trim()));
  const { data, error } = environmentSchema.safeParse(variables);
  const messages = [
    ...(error?.issues ?? []).map(({ path, message }) => {
      const name = String(path[0]);
      return name in variables ? `${name} is invalid: ${message}` : `${name} is required`;
    }),
    ...listDependentVariables(variables)
      .filter(name => !(name in variables))
      .map(name => `${name} is required`),
  ];
  if (!data || messages.length > 0) throw new ConfigError(messages.join("\n"));

  return {
    databaseUrl: data.DATABASE_URL,
    host: data.HOST,
    port: data.PORT,
    publicUrl: data.PUBLIC_URL,
    isHttpsRequired: true,
    trustedProxies: data.TRUST_PROXY,
    sessionSecret: data.SESSION_SECRET,
    smtpUrl: data.SMTP_URL,
    mailFrom: data.MAIL_FROM,
    reviewerEmails: data.REVIEWER_EMAILS,
    appleAudiences: data.APPLE_AUDIENCES,
    googleAudiences: data.GOOGLE_AUDIENCES,
    signInRequestsPerHour: data.SIGN_IN_REQUESTS_PER_HOUR,
    clipUploadsPerHour: data.CLIP_UPLOADS_PER_HOUR,
    logLevel: data.LOG_LEVEL,
    dishPhotoDirectory: data.DISH_PHOTO_DIR,
    mediaDirectory: data.MEDIA_DIR,
    s3: data.S3_ENDPOINT
      ? {
          endpoint: data.S3_ENDPOINT,
          bucket: data.S3_BUCKET,
          accessKey: data.S3_ACCESS_KEY,
          secretKey: data.S3_SECRET_KEY,
          region: data.S3_REGION,
        }
      : undefined,
    llm: data.LLM_URL
      ? { url: data.LLM_URL, chatModel: data.LLM_CHAT_MODEL, visionModel: data.LLM_VISION_MODEL }
      : undefined,
  };
}
