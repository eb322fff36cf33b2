import { join, resolve } from "node:path";
import { z } from "zod";

const environment = z.object({
  PORT: z.coerce.number().int().min(0).max(65_535).default(8787),
  HOST: z.string().default("127.0.0.1"),
  DATA_DIR: z.string().default("data"),
  INBOX_DIR: z.string().optional(),
  DATABASE_URL: z
    .string()
    .regex(/^postgres(ql)?:\/\//, "expected an address that starts with postgres://")
    .optional(),
  RATE_LIMIT: z.coerce.number().int().min(0).optional(),
  BRIEF_RATE_LIMIT: z.coerce.number().int().min(0).optional(),
  BODY_LIMIT_KB: z.coerce.number().int().min(1).default(128),
  TRUSTED_PROXIES: z.string().default("loopback"),
  CORS_ORIGINS: z.string().optional(),
  MODEL_PATH: z.string().optional(),
  MODEL_THREADS: z.coerce.number().int().min(1).optional(),
  PUBLISHER: z.string().optional(),
  LOG_REQUESTS: z.stringbool().default(false),
});

export class SettingsError extends Error {}

/** The settings of every command that serves or loads cells. A variable that is set but empty counts as unset. */
export function readSettings(variables: Record<string, string | undefined> = process.env) {
  const parsed = environment.safeParse(Object.fromEntries(Object.entries(variables).filter(([, value]) => value)));
  if (!parsed.success) {
    throw new SettingsError(parsed.error.issues.map(({ path, message }) => `${path.join()}: ${message}`).join("\n"));
  }
  const values = parsed.data;
  return {
    port: values.PORT,
    host: values.HOST,
    dataDir: resolve(values.DATA_DIR),
    inboxDir: resolve(values.INBOX_DIR ?? join(values.DATA_DIR, "inbox")),
    databaseUrl: values.DATABASE_URL,
    /** Requests a minute from one address; 0 lifts the limit. */
    rateLimit: values.RATE_LIMIT,
    briefRateLimit: values.BRIEF_RATE_LIMIT,
    bodyLimitBytes: values.BODY_LIMIT_KB * 1024,
    trustedProxies: values.TRUSTED_PROXIES,
    /** Any origin when unset: the API holds nothing private and takes no credentials. */
    corsOrigins: values.CORS_ORIGINS?.split(",").map((origin) => origin.trim()),
    modelPath: values.MODEL_PATH,
    modelThreads: values.MODEL_THREADS,
    /** Who answers for the privacy policy, and how to reach them. */
    publisher: values.PUBLISHER,
    logRequests: values.LOG_REQUESTS,
  };
}

export type Settings = ReturnType<typeof readSettings>;
