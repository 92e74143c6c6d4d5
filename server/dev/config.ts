import { parseConfig, type Config } from '../src/config.ts';

/** A complete configuration for development and tests; `overrides` are environment variables. */
export function createDevelopmentConfig(overrides: Record<string, string>): Config {
  return parseConfig({
    CODE_SECRET: 'development-only-secret-for-emailed-codes',
    SMTP_URL: 'smtp://127.0.0.1:2525',
    MAIL_FROM: 'Tumbleturn <aquatics@wattlebay.example>',
    LOG_LEVEL: 'warn',
    ...overrides,
  });
}
