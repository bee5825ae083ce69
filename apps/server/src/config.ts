import { existsSync } from 'node:fs';
import { availableParallelism } from 'node:os';
import { z } from 'zod';

export const DEFAULT_DATABASE_URL = 'postgresql://carwash:carwash@localhost:5432/car_wash_staff';
const MIN_SECRET_LENGTH = 32;
const MIN_SECRET_CHARACTER_COUNT = 12;
const APP_SCHEME_URL = 'carwashstaff://';

const environmentSchema = z.object({
  DATABASE_URL: z.url({ protocol: /^postgres(ql)?$/ }),
  PUBLIC_URL: z.url({ protocol: /^https$/, error: 'Expected an https:// URL' }),
  SIGNING_SECRET: z
    .string()
    .refine((secret) => secret.length >= MIN_SECRET_LENGTH && new Set(secret).size >= MIN_SECRET_CHARACTER_COUNT, {
      error: `Expected at least ${MIN_SECRET_LENGTH} random characters, such as the output of: openssl rand -base64 32`,
    }),
  SMTP_URL: z.url({ protocol: /^smtps?$/ }),
  MAIL_FROM: z.string().min(3),
  MEDIA_DIRECTORY: z.string().min(1),
  EXPO_ACCESS_TOKEN: z.string().optional(),
  APPLICATION_ID: z.string().optional(),
  APPLE_TEAM_ID: z.string().optional(),
  ANDROID_CERTIFICATE_FINGERPRINT: z.string().optional(),
  HOST: z.string().default('127.0.0.1'),
  PORT: z.coerce.number().int().min(1).max(65_535).default(3000),
  PROCESS_COUNT: z.coerce.number().int().min(1).default(availableParallelism()),
  DATABASE_POOL_SIZE: z.coerce.number().int().min(8).default(10),
  REQUESTS_PER_MINUTE: z.coerce.number().int().min(1).default(6000),
  TRUSTED_PROXIES: z.string().default('loopback'),
  LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error', 'silent']).default('info'),
});

export type Environment = z.infer<typeof environmentSchema>;

/** The settings that request handlers and jobs read. */
export interface ServerConfig {
  /** The origin that phones and mail recipients use, with no trailing slash. */
  publicUrl: string;
  /** The prefix of links that open the app, with a trailing slash. */
  appUrl: string;
  signingSecret: string;
  /** Comma-separated addresses or ranges whose `X-Forwarded-For` header is trusted. */
  trustedProxies: string;
  /** The limit per client address and server process. A whole crew can share one address. */
  requestsPerMinute: number;
  /** The store builds that may open this server's invite links directly. */
  appIdentity?: { applicationId?: string; appleTeamId?: string; androidCertificateFingerprint?: string };
}

/** Adds the variables of `.env` in the working directory. Variables that are already set take precedence. */
export function loadEnvironmentFile(): void {
  if (existsSync('.env')) process.loadEnvFile('.env');
}

/** Returns the database address for commands and development. The production server has no default. */
export function getDatabaseUrl(): string {
  loadEnvironmentFile();
  return process.env.DATABASE_URL ?? DEFAULT_DATABASE_URL;
}

export function parseEnvironment(variables: NodeJS.ProcessEnv): Environment {
  const result = environmentSchema.safeParse(variables);
  if (!result.success) throw new Error(`Invalid configuration:\n${z.prettifyError(result.error)}`);
  return result.data;
}

export function createServerConfig(environment: Environment): ServerConfig {
  return {
    publicUrl: new URL(environment.PUBLIC_URL).origin,
    appUrl: APP_SCHEME_URL,
    signingSecret: environment.SIGNING_SECRET,
    trustedProxies: environment.TRUSTED_PROXIES,
    requestsPerMinute: environment.REQUESTS_PER_MINUTE,
    appIdentity: {
      applicationId: environment.APPLICATION_ID,
      appleTeamId: environment.APPLE_TEAM_ID,
      androidCertificateFingerprint: environment.ANDROID_CERTIFICATE_FINGERPRINT,
    },
  };
}
