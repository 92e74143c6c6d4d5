import {
  destination as createDestination,
  pino,
  stdSerializers,
  type DestinationStream,
  type Logger,
} from 'pino';
import type { Config } from './config.ts';

/** Keeps only these properties, because a pg error's `detail` and `where` quote row values. */
function serializeError(error: unknown) {
  if (!(error instanceof Error)) return { message: String(error) };
  const { type, message, stack, code, constraint } = stdSerializers.err(error);
  return { type, message, stack, code, constraint };
}

/** Writes many lines in one system call. pino flushes the buffer when the process exits. */
export function createBufferedStandardOutput(): DestinationStream {
  return createDestination({ sync: false, minLength: 8192, periodicFlush: 500 });
}

export function createLogger(level: Config['LOG_LEVEL'], destination?: DestinationStream): Logger {
  return pino({ level, serializers: { err: serializeError } }, destination);
}
