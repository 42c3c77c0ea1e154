import { z } from 'zod';

const environmentSchema = z.object({
  DATABASE_URL: z.string().regex(/^postgres(ql)?:\/\//, 'Expected a postgres:// URL'),
  SMTP_URL: z.url({ protocol: /^smtps?$/ }),
  MAIL_FROM: z.string().min(1),
  AUTH_SECRET: z.string().min(32),
  OPERATOR_CONTACT: z.string().min(1),
  QUERY_TIMEOUT_MS: z.coerce.number().int().positive().default(30_000),
  HOST: z.string().default('127.0.0.1'),
  PORT: z.coerce.number().int().min(0).max(65_535).default(3000),
  LOG_LEVEL: z.enum(['silent', 'error', 'warn', 'info', 'debug']).default('info'),
  TRUSTED_PROXIES: z.string().default('loopback'),
  REQUESTS_PER_MINUTE: z.coerce.number().int().positive().default(6000),
  SOCKETS_PER_ADDRESS: z.coerce.number().int().positive().default(200),
  ARCHIVE_URL: z.url().default('https://thesession.org'),
  ARCHIVE_REQUEST_INTERVAL_MS: z.coerce.number().int().nonnegative().default(1000),
  CATALOG_DUMP_URL: z.url().optional(),
  SENTRY_DSN: z.url().optional(),
});

/** The validated environment variables. docs/deployment.md describes each. */
export type Config = z.infer<typeof environmentSchema>;

type Environment = Record<string, string | undefined>;

/** Throws an error that names every missing or invalid variable, and none of their values. */
function parseEnvironment<Values>(schema: z.ZodType<Values>, environment: Environment): Values {
  const nonEmptyVariables = Object.entries(environment).filter(([, value]) => value !== '');
  const result = schema.safeParse(Object.fromEntries(nonEmptyVariables), {
    error: (issue) => (issue.input === undefined ? 'Required, but not set' : undefined),
  });
  if (result.success) return result.data;
  const lines = result.error.issues.map((issue) => `  ${issue.path.join('.')}: ${issue.message}`);
  throw new Error(`Invalid environment variables:\n${lines.join('\n')}`);
}

export function readConfig(environment: Environment): Config {
  return parseEnvironment(environmentSchema, environment);
}

/** For operator commands, which need no other variable. */
export function readDatabaseUrl(environment: Environment): string {
  return parseEnvironment(environmentSchema.pick({ DATABASE_URL: true }), environment).DATABASE_URL;
}
