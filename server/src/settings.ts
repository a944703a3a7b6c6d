import { z } from 'zod';

const MIN_SECRET_LENGTH = 32;

const proxySchema = z.union([
  z.enum(['loopback', 'linklocal', 'uniquelocal']),
  z.ipv4(),
  z.ipv6(),
  z.cidrv4().refine((range) => !range.endsWith('/0')),
  z.cidrv6().refine((range) => !range.endsWith('/0')),
]);

function createUrlSchema(protocols: string[], error: string) {
  return z
    .string({ error })
    .refine((text) => URL.canParse(text) && protocols.includes(new URL(text).protocol), { error });
}

function createIntegerSchema(min: number, max: number) {
  return z.coerce
    .number({ error: `a whole number from ${min} to ${max}` })
    .int()
    .min(min)
    .max(max);
}

/** Each error message describes a valid value, and completes the sentence "Set it to ...". */
const settingsSchema = z.object({
  DATABASE_URL: createUrlSchema(
    ['postgres:', 'postgresql:'],
    'an address like postgres://user:password@localhost:5432/bank',
  ),
  JWT_SECRET: z
    .string({ error: `at least ${MIN_SECRET_LENGTH} random characters (openssl rand -hex 32)` })
    .min(MIN_SECRET_LENGTH),
  SMTP_URL: createUrlSchema(
    ['smtp:', 'smtps:'],
    'an address like smtps://user:password@mail.example.com:465',
  ),
  MAIL_FROM: z
    .string({ error: 'a sender like bank@example.com or "Family Bank <bank@example.com>"' })
    .regex(/^([^\s<>@]+@[^\s<>@]+|[^<>\r\n]*<[^\s<>@]+@[^\s<>@]+>)$/),
  PORT: createIntegerSchema(0, 65_535).default(3000),
  HOST: z.string().default('127.0.0.1'),
  PUBLIC_URL: createUrlSchema(
    ['http:', 'https:'],
    'an address like https://bank.example.com',
  ).optional(),
  TRUST_PROXY: z
    .string()
    .transform((text) => text.split(',').map((proxy) => proxy.trim()))
    .refine((proxies) => proxies.every((proxy) => proxySchema.safeParse(proxy).success), {
      error: 'the IP addresses or CIDR ranges of your proxies, separated by commas, or "loopback"',
    })
    .default([]),
  DATABASE_POOL_SIZE: createIntegerSchema(2, 500).default(10),
  LOG_LEVEL: z
    .enum(['error', 'warn', 'info', 'debug'], { error: 'error, warn, info or debug' })
    .default('info'),
});

/** A failure that the operator can correct. Its message is printed without a stack trace. */
export class StartupError extends Error {}

/** Validates `environment`. Error messages name the setting, never its value, which may be secret. */
export function readSettings(environment: NodeJS.ProcessEnv): z.output<typeof settingsSchema> {
  const values = Object.fromEntries(Object.entries(environment).filter(([, value]) => value));
  const result = settingsSchema.safeParse(values);
  if (result.success) return result.data;

  const messages = result.error.issues.map((issue) => {
    const name = String(issue.path[0]);
    return `${name} is ${name in values ? 'not valid' : 'missing'}: set it to ${issue.message}.`;
  });
  throw new StartupError([...new Set(messages)].join(' '));
}
