import cors from 'cors';
import express, { type RequestHandler } from 'express';
import { createApp } from '../src/app.ts';
import { startBackgroundWork } from '../src/background.ts';
import type { Dependencies } from '../src/context.ts';
import { createDatabase, createPool } from '../src/database/connection.ts';
import { createSmtpMailer } from '../src/gateways/mailer.ts';
import { closeHttpServer, getServerPort, openHttpServer } from '../src/http/listen.ts';
import { runScans } from '../src/jobs/scheduler.ts';
import { createLogger } from '../src/logger.ts';
import { scans } from '../src/registry.ts';
import { FakePaymentGateway } from '../test/fake-payment-gateway/fake-payment-gateway.ts';
import { AutomaticSettlement } from './automatic-settlement.ts';
import { createDevelopmentConfig } from './config.ts';
import { createControlRouter } from './control-router.ts';
import { FakePushGateway } from './fake-push-gateway.ts';
import { MailCatcher } from './mail-catcher.ts';
import { OffsetClock } from './offset-clock.ts';

export interface DevelopmentServerOptions {
  /** A migrated database. */
  databaseUrl: string;
  /** 0 for any free port. */
  port: number;
  /** The host name by which the app reaches this computer. */
  publicHost?: string;
  /** The clock's first reading; the default is the real time. */
  startsAt?: Date;
  /** Whether the fake gateway confirms mandates and settles debits without a command. */
  settlesAutomatically?: boolean;
}

/** The preview runs on another origin, so it needs images that helmet's default would block. */
const allowCrossOriginResources: RequestHandler = (_request, response, next) => {
  const setHeader = response.setHeader.bind(response);
  response.setHeader = (name, value) =>
    setHeader(name, name === 'Cross-Origin-Resource-Policy' ? 'cross-origin' : value);
  next();
};

/** The API with its worker, the fakes, the mail catcher and the control page at /dev. */
export async function startDevelopmentServer(options: DevelopmentServerOptions) {
  const httpServer = await openHttpServer(options.port);
  const url = `http://${options.publicHost ?? 'localhost'}:${getServerPort(httpServer)}`;
  const mailCatcher = new MailCatcher();
  const config = createDevelopmentConfig({
    DATABASE_URL: options.databaseUrl,
    SMTP_URL: await mailCatcher.start(),
    SCAN_INTERVAL_MS: '5000',
  });
  const logger = createLogger(config.LOG_LEVEL);
  const clock = new OffsetClock();
  if (options.startsAt) clock.setNow(options.startsAt);
  const paymentGateway = await FakePaymentGateway.start({
    webhookUrl: `http://127.0.0.1:${getServerPort(httpServer)}/webhooks/payments`,
    clock,
    publicHost: options.publicHost,
    refundsUnknownPayments: true,
  });

  const dependencies = {
    database: createDatabase(createPool(config.DATABASE_URL, logger)),
    clock,
    mailer: createSmtpMailer(config),
    paymentGateway,
    pushGateway: new FakePushGateway(),
    config,
    logger,
  } satisfies Dependencies;
  const controls = {
    ...dependencies,
    mailCatcher,
    automaticSettlement: new AutomaticSettlement(dependencies, !!options.settlesAutomatically),
    runScans: () => runScans(scans, dependencies),
  };

  const app = express()
    .use(cors({ maxAge: 3600, exposedHeaders: ['Content-Disposition'] }), allowCrossOriginResources)
    .use('/dev', createControlRouter(controls))
    .use(createApp(dependencies));
  httpServer.on('request', app);
  const stopBackgroundWork = await startBackgroundWork(dependencies);

  return {
    ...controls,
    url,
    async stop() {
      controls.automaticSettlement.stop();
      await closeHttpServer(httpServer, 500);
      await stopBackgroundWork();
      await paymentGateway.stop();
      await mailCatcher.stop();
      await dependencies.database.destroy();
    },
  };
}

export type DevelopmentServer = Awaited<ReturnType<typeof startDevelopmentServer>>;
