import { isIPv4 } from 'node:net';
import { z } from 'zod';

export const IN_MEMORY = ':memory:';

const port = z.coerce.number().int().min(0).max(65535);
const address = (protocol: RegExp, example: string): z.ZodURL =>
  z.url({ protocol, error: `must be an address like ${example}` });
const webAddress = address(/^https?$/, 'https://example.org');
const list = z.string().transform((text) => text.split(/[\s,]+/).filter(Boolean));

const proxyAddress = z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6(), z.literal('loopback')]);
/** How many proxies stand in front of the server, or their addresses. */
const proxies = z.union(
  [
    z.stringbool().transform(Number),
    z.coerce.number<string>().int().min(0),
    list.pipe(z.array(proxyAddress)),
  ],
  'must be true, a number of proxies, or a list of their addresses',
);

const variables = z.object({
  PORT: port.default(3000),
  HOST: z.string().default('127.0.0.1'),
  DATA_DIR: z.string().default('.data'),
  DATABASE_URL: z
    .string()
    .regex(/^postgres(ql)?:\/\//, 'must be an address like postgres://user@host/database')
    .optional(),
  PHOTO_REVIEW: z.enum(['auto', 'manual']).optional(),
  GOOGLE_CLIENT_IDS: list.default([]),
  APPLE_CLIENT_IDS: list.default([]),
  GOOGLE_ISSUER: webAddress.default('https://accounts.google.com'),
  APPLE_ISSUER: webAddress.default('https://appleid.apple.com'),
  SMTP_URL: address(/^smtps?$/, 'smtps://user:password@host').optional(),
  MAIL_FROM: z.email().optional(),
  PUBLIC_URL: address(/^https$/, 'https://example.org').optional(),
  TLS_CERT: z.string().optional(),
  TLS_KEY: z.string().optional(),
  TRUST_PROXY: proxies.optional(),
  SECRET: z.string().min(32, 'must be at least 32 characters').optional(),
  S3_ENDPOINT: webAddress.optional(),
  S3_BUCKET: z.string().optional(),
  S3_REGION: z.string().default('us-east-1'),
  S3_ACCESS_KEY_ID: z.string().optional(),
  S3_SECRET_ACCESS_KEY: z.string().optional(),
  METRICS_PORT: port.optional(),
  LOG_LEVEL: z.enum(['info', 'warn', 'error', 'silent']).default('info'),
});

type Variables = z.output<typeof variables>;

export type Settings = Variables & {
  PHOTO_REVIEW: 'auto' | 'manual';
  /** Without PUBLIC_URL only the demo, whose members are fictional, answers beyond loopback. */
  loopbackOnly: boolean;
};

/** Something that the operator must put right. Its message is printed as it is. */
export class SetupError extends Error {}

export function isLoopback(host: string): boolean {
  return ['localhost', '::1', '[::1]'].includes(host) || (isIPv4(host) && host.startsWith('127.'));
}

const SET_TOGETHER: (keyof Variables)[][] = [
  ['TLS_CERT', 'TLS_KEY'],
  ['S3_ENDPOINT', 'S3_BUCKET', 'S3_ACCESS_KEY_ID', 'S3_SECRET_ACCESS_KEY'],
];

function* unsafeCombinations(settings: Settings): Generator<string> {
  for (const names of SET_TOGETHER) {
    const given = names.find((name) => settings[name]);
    const missing = names.filter((name) => !settings[name]);
    if (given && missing.length > 0) yield `${given} needs ${missing.join(' and ')}`;
  }
  if (settings.loopbackOnly && !isLoopback(settings.HOST)) {
    yield 'HOST must be a loopback address unless PUBLIC_URL is set';
  }
  if (!settings.PUBLIC_URL) return;
  if (!settings.SMTP_URL) yield 'PUBLIC_URL needs SMTP_URL, to confirm addresses by mail';
  if (!settings.TLS_CERT && !settings.TRUST_PROXY) {
    yield 'PUBLIC_URL needs TLS_CERT with TLS_KEY, or TRUST_PROXY behind a proxy that ends TLS';
  }
}

export function readSettings(environment: NodeJS.ProcessEnv, { allowLan = false } = {}): Settings {
  const given = Object.entries(environment).filter(([, value]) => value !== '');
  const { data, error } = variables.safeParse(Object.fromEntries(given));
  if (error) {
    const problems = error.issues.map(({ path, message }) => `${path.join('.')}: ${message}`);
    throw new SetupError(problems.join('\n'));
  }
  const settings: Settings = {
    ...data,
    PHOTO_REVIEW: data.PHOTO_REVIEW ?? (data.PUBLIC_URL ? 'manual' : 'auto'),
    loopbackOnly: !data.PUBLIC_URL && !allowLan,
  };
  const problems = [...unsafeCombinations(settings)];
  if (problems.length > 0) throw new SetupError(problems.join('\n'));
  return settings;
}
