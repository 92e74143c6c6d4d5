import { createHmac } from 'node:crypto';
import type { Config } from '../../config.ts';

/** Codes and emails are guessable, so an unkeyed hash of one could be reversed from a backup. */
export function computeKeyedHash(config: Config, text: string): string {
  return createHmac('sha256', config.CODE_SECRET).update(text).digest('hex');
}

export function hashCode(config: Config, requestId: string, code: string): string {
  return computeKeyedHash(config, `${requestId}:${code}`);
}
