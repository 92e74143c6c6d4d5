import { fileURLToPath } from 'node:url';
import express, { Router } from 'express';
import { z } from 'zod';
import { getSettings } from '../src/modules/settings/queries.ts';
import { commandSchema, runControlCommand } from './control-commands.ts';
import { renderControlPage } from './control-page.ts';
import type { Controls } from './controls.ts';

export function createControlRouter(controls: Controls): Router {
  const router = Router();

  router.get('/', async (_request, response) => {
    const { timeZone } = await getSettings(controls.database);
    response.send(renderControlPage(controls, timeZone));
  });

  router.post('/', express.urlencoded(), async (request, response) => {
    const { data, error } = commandSchema.safeParse(request.body);
    if (error) return response.status(422).type('text').send(z.prettifyError(error));
    await runControlCommand(controls, data);
    response.redirect(303, request.baseUrl);
  });

  router.use(express.static(fileURLToPath(new URL('public', import.meta.url))));

  // The preview polls this route and shows each new message as a banner.
  router.get('/messages', (_request, response) => {
    response.json({ mails: controls.mailCatcher.mails, pushes: controls.pushGateway.pushes });
  });

  return router;
}
