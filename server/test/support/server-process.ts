import { spawn, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';
import { closeHttpServer, getServerPort, openHttpServer } from '../../src/http/listen.ts';

const STARTUP_TIMEOUT_MS = 60_000;

export interface ServerProcess {
  url: string;
  child: ChildProcess;
  stop(signal?: NodeJS.Signals): Promise<void>;
}

export async function findFreePort(): Promise<number> {
  const server = await openHttpServer(0, '127.0.0.1');
  const port = getServerPort(server);
  await closeHttpServer(server);
  return port;
}

async function waitUntilHealthy(url: string, child: ChildProcess): Promise<void> {
  const deadline = Date.now() + STARTUP_TIMEOUT_MS;
  while (child.exitCode === null && Date.now() < deadline) {
    if ((await fetch(`${url}/health`).catch(() => undefined))?.ok) return;
    await sleep(100);
  }
  child.kill('SIGKILL');
  throw new Error(`${child.spawnargs.join(' ')} did not answer ${url}/health`);
}

/** The variables that the production server requires, apart from DATABASE_URL. */
export async function createProductionEnvironment() {
  return {
    NODE_ENV: 'production',
    CODE_SECRET: 'a-secret-of-at-least-32-characters',
    SMTP_URL: `smtp://127.0.0.1:${await findFreePort()}`,
    MAIL_FROM: 'aquatics@example.com',
  };
}

/** Runs Node with `nodeArguments` and a complete production environment, on a loopback port. */
export async function startServerProcess(
  nodeArguments: string[],
  environment: Record<string, string>,
): Promise<ServerProcess> {
  const port = environment.PORT ?? String(await findFreePort());
  const url = `http://127.0.0.1:${port}`;
  const child = spawn(process.execPath, nodeArguments, {
    env: { ...(await createProductionEnvironment()), PORT: port, ...environment },
    stdio: ['ignore', 'ignore', 'inherit'],
  });
  const exit = once(child, 'exit');
  await waitUntilHealthy(url, child);
  return {
    url,
    child,
    async stop(signal = 'SIGTERM') {
      child.kill(signal);
      await exit;
    },
  };
}
