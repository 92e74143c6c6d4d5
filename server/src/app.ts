import express, { type Express } from 'express';
import helmet from 'helmet';
import type { Dependencies } from './context.ts';
import { createErrorHandler } from './http/error-handler.ts';
import { httpProblems } from './http/problem.ts';
import { registerRoutes } from './http/register-routes.ts';
import { createRequestLogger } from './http/request-logger.ts';
import { routes } from './registry.ts';

/** Omits the headers for Internet Explorer, Flash and browser hints, which protect no client of ours. */
const HELMET_OPTIONS = {
  originAgentCluster: false,
  xDnsPrefetchControl: false,
  xDownloadOptions: false,
  xPermittedCrossDomainPolicies: false,
  xXssProtection: false,
};

export function createApp(dependencies: Dependencies): Express {
  const app = express();
  app.set('trust proxy', dependencies.config.TRUSTED_PROXY_COUNT);
  // Responses are no-store or immutable, so no client revalidates one.
  app.set('etag', false);
  app.use(createRequestLogger(dependencies.logger), helmet(HELMET_OPTIONS));
  registerRoutes(app, routes, dependencies);
  app.use(() => {
    throw httpProblems.create('not_found', 'no route matches the method and path');
  });
  app.use(createErrorHandler(dependencies.logger));
  return app;
}
