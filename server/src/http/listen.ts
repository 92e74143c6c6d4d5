import { once } from 'node:events';
import { createServer, type Server } from 'node:http';
import type { AddressInfo } from 'node:net';
import { StartupError } from '../config.ts';

const SHUTDOWN_TIMEOUT_MS = 10_000;

/** `port` is 0 for any free port. */
export async function startListening(server: Server, port: number, host?: string): Promise<Server> {
  server.listen({ port, host });
  try {
    await once(server, 'listening');
    return server;
  } catch (error) {
    throw new StartupError(`Cannot listen on port ${port} (${(error as Error).message}).`);
  }
}

/** For a caller that needs the port before it can add its 'request' listener. */
export function openHttpServer(port: number, host?: string): Promise<Server> {
  return startListening(createServer(), port, host);
}

export function getServerPort(server: Server): number {
  return (server.address() as AddressInfo).port;
}

/** Refuses new connections and waits up to `timeoutMs` for the requests in progress. */
export async function closeHttpServer(server: Server, timeoutMs = SHUTDOWN_TIMEOUT_MS) {
  const idleTimer = setInterval(() => server.closeIdleConnections(), 50);
  const timeoutTimer = setTimeout(() => server.closeAllConnections(), timeoutMs);
  await once(server.close(), 'close');
  clearInterval(idleTimer);
  clearTimeout(timeoutTimer);
}
