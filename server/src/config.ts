import { z } from 'zod';

const environmentSchema = z.object({
  DATABASE_URL: z.url({ protocol: /^postgres(ql)?$/ }),
  CODE_SECRET: z.string().min(32),
  SMTP_URL: z.url({ protocol: /^smtps?$/ }),
  MAIL_FROM: z.string().min(3),
  PORT: z.coerce.number().int().min(0).max(65535).default(3000),
  TRUSTED_PROXY_COUNT: z.coerce.number().int().min(0).default(0),
  SCAN_INTERVAL_MS: z.coerce.number().int().min(100).default(60_000),
  LOG_LEVEL: z.enum(['silent', 'error', 'warn', 'info', 'debug']).default('info'),
});

export type Config = z.infer<typeof environmentSchema>;

/** A condition that the operator must fix; its message is printed as one line, with no stack. */
export class StartupError extends Error {}

export function parseConfig(environment: Record<string, string | undefined>): Config {
  const result = environmentSchema.safeParse(environment);
  if (result.success) return result.data;
  const causes = result.error.issues.map((issue) => `${issue.path.join('.')} (${issue.message})`);
  throw new StartupError(`Missing or invalid environment variables: ${causes.join(', ')}`);
}
