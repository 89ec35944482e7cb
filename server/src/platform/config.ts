import { networkInterfaces } from 'node:os';
import { resolve } from 'node:path';
import { email } from '@coulisses/contract/core/values';
import * as z from 'zod';

/** A fault in how the server was set up. Its message is all that the operator needs. */
export class SetupError extends Error {}

const address = z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()], 'expected “none”, or addresses and ranges');

const settings = z.object({
  PORT: z.coerce.number().int().min(0).max(65535).default(3000),
  HOST: z.string().optional(),
  DATA_DIR: z.string().optional(),
  DATABASE_URL: z
    .string()
    .regex(/^postgres(ql)?:\/\//, 'expected a postgres:// address')
    .optional(),
  PUBLIC_URL: z
    .url({ protocol: /^https?$/, abort: true })
    .refine((url) => new URL(url).pathname === '/', 'expected an address without a path')
    .transform((url) => new URL(url).origin)
    .optional(),
  TRUSTED_PROXIES: z
    .string()
    .transform((list) => (list === 'none' ? [] : list.split(',').map((item) => item.trim())))
    .pipe(z.array(address))
    .optional(),
  SMTP_URL: z.url({ protocol: /^smtps?$/ }).optional(),
  MAIL_FROM: z.string().includes('@').optional(),
  EXPO_ACCESS_TOKEN: z.string().optional(),
  STRIPE_SECRET_KEY: z
    .string()
    .regex(/^[sr]k_/, 'expected a key that begins with sk_ or rk_')
    .optional(),
  STRIPE_WEBHOOK_SECRET: z.string().startsWith('whsec_', 'expected a secret that begins with whsec_').optional(),
  S3_BUCKET: z.string().optional(),
  S3_ENDPOINT: z.url({ protocol: /^https?$/ }).optional(),
  S3_REGION: z.string().default('us-east-1'),
  S3_ACCESS_KEY_ID: z.string().optional(),
  S3_SECRET_ACCESS_KEY: z.string().optional(),
  METRICS_PORT: z.coerce.number().int().min(0).max(65535).optional(),
  METRICS_HOST: z.string().default('127.0.0.1'),
  OPERATOR_NAME: z.string().optional(),
  OPERATOR_DETAILS: z.string().optional(),
  OPERATOR_HOST: z.string().optional(),
  CONTACT_EMAIL: email.optional(),
  APPLE_APP_ID: z
    .string()
    .regex(/^[A-Z\d]{10}\.[\w.-]+$/, 'expected the team id, a dot and the bundle identifier')
    .optional(),
  ANDROID_PACKAGE: z.string().optional(),
  ANDROID_FINGERPRINTS: z
    .string()
    .transform((list) => list.split(',').map((item) => item.trim().toUpperCase()))
    .pipe(z.array(z.string().regex(/^([\dA-F]{2}:){31}[\dA-F]{2}$/, 'expected SHA-256 fingerprints, as 14:6D:…')))
    .optional(),
  REVIEWER_EMAIL: email.optional(),
  REVIEWER_CODE: z
    .string()
    .regex(/^\d{6}$/, 'expected six digits')
    .optional(),
  SECRET_KEY: z.string().min(32).optional(),
  LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error', 'silent']).optional(),
});

const neededInProduction = {
  DATA_DIR: 'the folder that keeps uploaded files, and the database unless DATABASE_URL is set',
  TRUSTED_PROXIES: 'the addresses of your reverse proxies, or “none”',
  SMTP_URL: 'the mail server, as smtps://user:password@host',
  MAIL_FROM: 'the sender of mail, as “Coulisses <hello@example.org>”',
} as const;

export interface Bucket {
  name: string;
  endpoint: string | undefined;
  region: string;
  credentials: { accessKeyId: string; secretAccessKey: string };
}

export interface Config {
  mode: 'local' | 'production';
  host: string;
  port: number;
  /** An origin, with no final slash. */
  publicUrl: string;
  dataDir: string;
  databaseUrl: string | undefined;
  /** Keeps the files, in place of the data folder. */
  bucket: Bucket | undefined;
  metrics: { host: string; port: number } | undefined;
  trustedProxies: string[];
  smtpUrl: string | undefined;
  mailFrom: string;
  expoAccessToken: string | undefined;
  /** Never set on a local server, whose payments are tests. */
  stripe: { secretKey: string; webhookSecret: string } | undefined;
  /** Who runs this server, for its legal pages. */
  operator: { name?: string; details?: string; host?: string; email?: string };
  /** The phone apps that may open this server's links. */
  appleAppId: string | undefined;
  androidApp: { name: string; fingerprints: string[] } | undefined;
  /** The one address that signs in with a fixed code. */
  reviewer: { email: string; code: string } | undefined;
  secretKey: string | undefined;
  logLevel: string;
}

export interface Flags {
  local?: boolean;
  lan?: boolean;
}

export function readConfig(environment: NodeJS.ProcessEnv, { local = false, lan = false }: Flags): Config {
  const parsed = settings.safeParse(Object.fromEntries(Object.entries(environment).filter(([, value]) => value)));
  if (!parsed.success) {
    throw new SetupError(parsed.error.issues.map(({ path, message }) => `${String(path[0])}: ${message}`).join('\n'));
  }
  const env = parsed.data;
  if (local === Boolean(env.PUBLIC_URL)) {
    throw new SetupError('Either pass --local, to try Coulisses on this machine, or set PUBLIC_URL, for production.');
  }
  if (!local) checkProduction(env);

  return {
    mode: local ? 'local' : 'production',
    host: lan ? '0.0.0.0' : ((local ? undefined : env.HOST) ?? '127.0.0.1'),
    port: env.PORT,
    publicUrl: env.PUBLIC_URL ?? `http://${lan ? lanAddress() : 'localhost'}:${env.PORT}`,
    dataDir: resolve(env.DATA_DIR ?? 'data'),
    databaseUrl: env.DATABASE_URL,
    bucket: bucketOf(env),
    metrics: env.METRICS_PORT === undefined ? undefined : { host: env.METRICS_HOST, port: env.METRICS_PORT },
    trustedProxies: env.TRUSTED_PROXIES ?? [],
    smtpUrl: env.SMTP_URL,
    mailFrom: env.MAIL_FROM ?? 'Coulisses <coulisses@localhost>',
    expoAccessToken: env.EXPO_ACCESS_TOKEN,
    stripe: local ? undefined : pair(env, { secretKey: 'STRIPE_SECRET_KEY', webhookSecret: 'STRIPE_WEBHOOK_SECRET' }),
    operator: {
      name: env.OPERATOR_NAME,
      details: env.OPERATOR_DETAILS,
      host: env.OPERATOR_HOST,
      email: env.CONTACT_EMAIL,
    },
    appleAppId: env.APPLE_APP_ID,
    androidApp: pair(env, { name: 'ANDROID_PACKAGE', fingerprints: 'ANDROID_FINGERPRINTS' }),
    reviewer: pair(env, { email: 'REVIEWER_EMAIL', code: 'REVIEWER_CODE' }),
    secretKey: env.SECRET_KEY,
    logLevel: env.LOG_LEVEL ?? (local ? 'warn' : 'info'),
  };
}

function checkProduction(env: Record<string, unknown>): void {
  const missing = Object.entries(neededInProduction).filter(([name]) => env[name] === undefined);
  if (missing.length === 0) return;
  const lines = missing.map(([name, meaning]) => `  ${name}: ${meaning}`);
  throw new SetupError(['Production needs these settings:', ...lines].join('\n'));
}

type Settings = z.infer<typeof settings>;

/** Two settings that mean nothing apart. */
function pair<const Names extends Record<string, keyof Settings>>(
  env: Settings,
  names: Names,
): { [Key in keyof Names]: NonNullable<Settings[Names[Key]]> } | undefined {
  const given = Object.entries(names).flatMap(([key, name]) => (env[name] ? [[key, env[name]]] : []));
  if (given.length === 1) throw new SetupError(`Set both ${Object.values(names).join(' and ')}, or neither.`);
  return given.length > 0 ? Object.fromEntries(given) : undefined;
}

/** The keys are required, because without them the SDK would go looking for others on the network. */
function bucketOf(env: Settings): Bucket | undefined {
  const { S3_BUCKET: name, S3_ACCESS_KEY_ID: accessKeyId, S3_SECRET_ACCESS_KEY: secretAccessKey } = env;
  if (name && accessKeyId && secretAccessKey) {
    return { name, endpoint: env.S3_ENDPOINT, region: env.S3_REGION, credentials: { accessKeyId, secretAccessKey } };
  }
  if (name || accessKeyId || secretAccessKey || env.S3_ENDPOINT) {
    throw new SetupError('Set S3_BUCKET, S3_ACCESS_KEY_ID and S3_SECRET_ACCESS_KEY, or no S3 setting.');
  }
  return undefined;
}

function lanAddress(): string {
  const outward = Object.values(networkInterfaces())
    .flat()
    .find((entry) => entry?.family === 'IPv4' && !entry.internal);
  if (!outward) throw new SetupError('--lan needs this machine to be on a network.');
  return outward.address;
}
