import type { Express, RequestHandler } from 'express';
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

export function registerRoutes(app: Express, routes: Route[], dependencies: Dependencies): void {
  // Express takes the first match, so /news/preview must precede /news/{postId}.
  const sortedRoutes = routes.toSorted(
    (a, b) => listPathParameterNames(a.path).length - listPathParameterNames(b.path).length,
  );
  for (const route of sortedRoutes) {
    const expressPath = route.path.replaceAll(/\{(\w+)\}/g, ':$1');
    app[route.method](expressPath, createRequestHandler(route, dependencies));
  }
}
