// The entry point of a server process under test: the real app, worker and scans, with a clock that
// the test sets and gateways that call the fakes in the test's process.
import express from 'express';
import { z } from 'zod';
import { createApp } from '../../../src/app.ts';
import { startBackgroundWork } from '../../../src/background.ts';
import { parseConfig } from '../../../src/config.ts';
import type { Dependencies } from '../../../src/context.ts';
import { createDatabase, createPool } from '../../../src/database/connection.ts';
import { createSmtpMailer } from '../../../src/gateways/mailer.ts';
import { openHttpServer } from '../../../src/http/listen.ts';
import { createLogger } from '../../../src/logger.ts';
import { createRelayedGateways } from './gateway-relay.ts';

const config = parseConfig(process.env);
const { RELAY_URL, WEBHOOK_SECRET, START_INSTANT } = z
  .object({ RELAY_URL: z.url(), WEBHOOK_SECRET: z.string(), START_INSTANT: z.iso.datetime() })
  .parse(process.env);

let now = new Date(START_INSTANT);
const logger = createLogger(config.LOG_LEVEL, process.stderr);
const dependencies: Dependencies = {
  database: createDatabase(createPool(config.DATABASE_URL, logger)),
  clock: { getNow: () => now },
  mailer: createSmtpMailer(config),
  ...createRelayedGateways(RELAY_URL, WEBHOOK_SECRET),
  config,
  logger,
};

const app = express();
app.put('/clock/:instant', (request, response) => {
  now = new Date(request.params.instant);
  response.sendStatus(204);
});
app.use(createApp(dependencies));

await startBackgroundWork(dependencies);
(await openHttpServer(config.PORT, '127.0.0.1')).on('request', app);
