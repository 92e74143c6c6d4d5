import { createApp } from './app.ts';
import { startBackgroundWork } from './background.ts';
import { parseConfig } from './config.ts';
import type { Dependencies } from './context.ts';
import { connectClient, createDatabase, createPool } from './database/connection.ts';
import { createSmtpMailer } from './gateways/mailer.ts';
import { createExpressServer } from './http/express-server.ts';
import { closeHttpServer, getServerPort, startListening } from './http/listen.ts';
import { createBufferedStandardOutput, createLogger } from './logger.ts';
import { runCommand, stopOnSignal } from './run-command.ts';
import { systemClock } from './time/clock.ts';

await runCommand(async () => {
  const config = parseConfig(process.env);
  await (await connectClient(config.DATABASE_URL)).end();

  const logger = createLogger(config.LOG_LEVEL, createBufferedStandardOutput());
  const dependencies: Dependencies = {
    database: createDatabase(createPool(config.DATABASE_URL, logger)),
    clock: systemClock,
    mailer: createSmtpMailer(config),
    paymentGateway: null,
    pushGateway: null,
    config,
    logger,
  };

  const server = await startListening(createExpressServer(createApp(dependencies)), config.PORT);
  const stopBackgroundWork = await startBackgroundWork(dependencies);
  logger.info({ port: getServerPort(server) }, 'server listening');

  stopOnSignal(async () => {
    await closeHttpServer(server);
    await stopBackgroundWork();
    await dependencies.database.destroy();
  });
});
