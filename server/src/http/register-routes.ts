import { Router, type Express, type RequestHandler } from 'express';
import { loadContext, type Dependencies } from '../context.ts';
import { assertRoleAllowed, authenticateRequest } from './authenticate.ts';
import { createInputReader } from './read-input.ts';
import { listPathParameterNames, type Route } from './route.ts';
import { sendResult } from './send-result.ts';

/** The role check precedes reading the body, so a refused caller cannot make the server buffer one. */
function createRequestHandler(route: Route, dependencies: Dependencies): RequestHandler {
  const readInput = createInputReader(route);

  return async (request, response) => {
    if (route.roles === 'public') {
      const input = await readInput(request, response);
      const context = await loadContext(dependencies);
      sendResult(response, route, await route.handle(context, input), context.timeZone);
    } else {
      const context = await authenticateRequest(dependencies, request.headers.authorization);
      assertRoleAllowed(context, route.roles);
      const input = await readInput(request, response);
      sendResult(response, route, await route.handle(context, input), context.timeZone);
    }
  };
}

/** Mounts a router for each first path segment, because Express tries a router's paths one by one. */
export function registerRoutes(app: Express, routes: Route[], dependencies: Dependencies): void {
  // Express takes the first match, so /news/preview must precede /news/{postId}.
  const sortedRoutes = routes.toSorted(
    (a, b) => listPathParameterNames(a.path).length - listPathParameterNames(b.path).length,
  );
  const routers = new Map<string, Router>();
  for (const route of sortedRoutes) {
    const [, prefix = '', ...segments] = route.path.replaceAll(/\{(\w+)\}/g, ':$1').split('/');
    const router = routers.get(prefix) ?? Router();
    router[route.method](`/${segments.join('/')}`, createRequestHandler(route, dependencies));
    routers.set(prefix, router);
  }
  for (const [prefix, router] of routers) app.use(`/${prefix}`, router);
}
