import path from "node:path";
import { isSupportedCountry } from "libphonenumber-js/max";
import type { Level } from "pino";
import { z } from "zod";
import type { ChatCompletionsOptions } from "./adapters/chatCompletionsTranslator.ts";
import type { PhotoStorageOptions } from "./adapters/createPhotoStorage.ts";
import type { KannelOptions } from "./adapters/kannelSmsGateway.ts";
import type { Settings } from "./context.ts";
import { APP_VERSION_PATTERN } from "./features/support/appVersion.ts";
import { createSmsBudgets, DEFAULT_RATE_LIMITS } from "./rateLimits.ts";

const MIN_SECRET_LENGTH = 32;

/** A start-up failure that the operator can fix. It is printed without a stack trace. */
export class ConfigurationError extends Error {}

export interface Configuration {
  host: string;
  port: number;
  metricsPort: number | null;
  logLevel: Level;
  settings: Settings;
  kannel: KannelOptions;
  photos: PhotoStorageOptions;
  translator: ChatCompletionsOptions | null;
  redisUrl: string | null;
}

function createIntegerSchema(min: number, max: number): z.ZodType<number, string> {
  const message = `must be an integer from ${min} to ${max}`;
  return z
    .string()
    .regex(/^\d+$/, message)
    .transform(Number)
    .refine((value) => value >= min && value <= max, message);
}

function createUrlSchema(pattern: RegExp, example: string): z.ZodString {
  return z
    .string()
    .refine((url) => pattern.test(url) && URL.canParse(url), `must have the form ${example}`);
}

// fetch refuses an address with credentials, and quotes it in the error.
const httpUrlSchema = createUrlSchema(/^https?:\/\/[^@?#]+$/, "http(s)://host:port/path");

const storeUrlSchema = createUrlSchema(/^https:\/\//, "https://host/path");

const requiredVariablesSchema = z.object({
  DATABASE_URL: createUrlSchema(
    /^mysql:\/\/[^/]+\/[^/?]/,
    "mysql://user:password@host:3306/database",
  ),
  SECRET: z.string().min(MIN_SECRET_LENGTH, `must have at least ${MIN_SECRET_LENGTH} characters`),
  KANNEL_URL: httpUrlSchema,
  KANNEL_USERNAME: z.string(),
  KANNEL_PASSWORD: z.string(),
  SMS_SENDER: z.string(),
  TRUSTED_PROXY_COUNT: createIntegerSchema(0, 10),
  SUPPORT_CONTACT: z.string(),
});

const optionalVariablesSchema = z.object({
  HOST: z.string().default("127.0.0.1"),
  PORT: createIntegerSchema(0, 65_535).default(4000),
  LOG_LEVEL: z.enum(["debug", "info", "warn", "error"]).default("info"),
  METRICS_PORT: createIntegerSchema(1, 65_535).optional(),
  OPERATOR_NAME: z.string().optional(),
  PUBLIC_URL: createUrlSchema(/^https?:\/\/[^@?#/]+\/?$/, "https://host")
    .transform((url) => new URL(url).origin)
    .optional(),
  PLAY_STORE_URL: storeUrlSchema.optional(),
  APP_STORE_URL: storeUrlSchema.optional(),
  MIN_APP_VERSION: z.string().regex(APP_VERSION_PATTERN, "must have the form 1.2.0").optional(),
  ANDROID_CERTIFICATE_SHA256: z
    .string()
    .transform((list) => list.toUpperCase().split(/\s*,\s*/))
    .refine(
      (fingerprints) => fingerprints.every((value) => /^([\dA-F]{2}:){31}[\dA-F]{2}$/.test(value)),
      "must list fingerprints of 32 hexadecimal bytes, such as 14:6D:E9:...",
    )
    .default([]),
  APPLE_TEAM_ID: z
    .string()
    .regex(/^[A-Z\d]{10}$/, "must have 10 capital letters or digits")
    .optional(),
  SMS_COUNTRIES: z
    .string()
    .transform((list) => list.toUpperCase().split(/\s*,\s*/))
    .refine(
      (codes) => codes.every((code) => isSupportedCountry(code)),
      "must list country codes, such as UZ,KZ",
    )
    .default(["UZ"]),
  SMS_DAILY_BUDGET: createIntegerSchema(1, 1e9).default(DEFAULT_RATE_LIMITS.smsBudget.points),
  REDIS_URL: createUrlSchema(/^rediss?:\/\//, "redis://host:6379").optional(),
});

const diskSchema = z
  .object({ PHOTO_DIRECTORY: z.string("is required unless S3_BUCKET_URL is set") })
  .transform((variables) => ({ directory: path.resolve(variables.PHOTO_DIRECTORY) }));

const s3Schema = z
  .object({
    S3_BUCKET_URL: httpUrlSchema,
    S3_REGION: z.string().default("us-east-1"),
    S3_ACCESS_KEY_ID: z.string(),
    S3_SECRET_ACCESS_KEY: z.string(),
  })
  .transform((variables) => ({
    bucketUrl: variables.S3_BUCKET_URL,
    region: variables.S3_REGION,
    accessKeyId: variables.S3_ACCESS_KEY_ID,
    secretAccessKey: variables.S3_SECRET_ACCESS_KEY,
  }));

const translatorSchema = z
  .object({
    TRANSLATOR_URL: httpUrlSchema,
    TRANSLATOR_MODEL: z.string(),
    TRANSLATOR_API_KEY: z.string().optional(),
  })
  .transform((variables) => ({
    baseUrl: variables.TRANSLATOR_URL,
    model: variables.TRANSLATOR_MODEL,
    apiKey: variables.TRANSLATOR_API_KEY,
  }));

/** Throws a `ConfigurationError` that names every invalid variable and quotes no value. */
export function readConfiguration(environment: NodeJS.ProcessEnv): Configuration {
  const variables = Object.fromEntries(
    Object.entries(environment)
      .map(([name, value]) => [name, value?.trim()])
      .filter(([, value]) => value),
  );
  const schema = z.object({
    required: requiredVariablesSchema,
    optional: optionalVariablesSchema,
    photos: variables.S3_BUCKET_URL ? s3Schema : diskSchema,
    translator:
      variables.TRANSLATOR_URL || variables.TRANSLATOR_MODEL
        ? translatorSchema
        : z.transform(() => null),
  });
  const result = schema.safeParse(
    { required: variables, optional: variables, photos: variables, translator: variables },
    { error: (issue) => (issue.input === undefined ? "is required" : undefined) },
  );
  if (!result.success) {
    const problems = result.error.issues.map(
      (issue) => `  ${String(issue.path[1])}: ${issue.message}`,
    );
    throw new ConfigurationError(["Invalid configuration:", ...problems].join("\n"));
  }

  const { required, optional, photos, translator } = result.data;
  return {
    host: optional.HOST,
    port: optional.PORT,
    metricsPort: optional.METRICS_PORT ?? null,
    logLevel: optional.LOG_LEVEL,
    settings: {
      databaseUrl: required.DATABASE_URL,
      secret: required.SECRET,
      smsCountries: optional.SMS_COUNTRIES,
      rateLimits: { ...DEFAULT_RATE_LIMITS, ...createSmsBudgets(optional.SMS_DAILY_BUDGET) },
      trustedProxyCount: required.TRUSTED_PROXY_COUNT,
      supportContact: required.SUPPORT_CONTACT,
      operatorName: optional.OPERATOR_NAME ?? null,
      publicUrl: optional.PUBLIC_URL ?? null,
      mobileApp: {
        minVersion: optional.MIN_APP_VERSION ?? null,
        playStoreUrl: optional.PLAY_STORE_URL ?? null,
        appStoreUrl: optional.APP_STORE_URL ?? null,
        androidCertificateFingerprints: optional.ANDROID_CERTIFICATE_SHA256,
        appleTeamId: optional.APPLE_TEAM_ID ?? null,
      },
    },
    kannel: {
      url: required.KANNEL_URL,
      username: required.KANNEL_USERNAME,
      password: required.KANNEL_PASSWORD,
      sender: required.SMS_SENDER,
    },
    photos,
    translator,
    redisUrl: optional.REDIS_URL ?? null,
  };
}
