import { Router } from 'express';
import type { FakePushGateway } from './fake-push-gateway.ts';
import type { MailCatcher } from './mail-catcher.ts';

export interface Controls {
  mailCatcher: MailCatcher;
  pushGateway: FakePushGateway;
}

export function createControlRouter({ mailCatcher, pushGateway }: Controls): Router {
  const router = Router();

  // The preview polls this route and shows each new message as a banner.
  router.get('/messages', (_request, response) => {
    response.json({ mails: mailCatcher.mails, pushes: pushGateway.pushes });
  });

  return router;
}
