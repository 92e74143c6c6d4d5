import { definePublicRoute, fileResponseSchema } from '../../http/route.ts';
import { getSettings } from '../settings/queries.ts';
import { ACCOUNT_DELETION_PAGE, PRIVACY_PAGE } from './page-content.ts';
import { renderPage } from './render-page.ts';

export const pageRoutes = [
  definePublicRoute({
    method: 'get',
    path: '/privacy',
    summary: 'Get the privacy policy as HTML',
    response: fileResponseSchema,
    handle: async ({ database }) => ({
      content: renderPage(PRIVACY_PAGE, await getSettings(database)),
      contentType: 'html',
    }),
  }),
  definePublicRoute({
    method: 'get',
    path: '/account-deletion',
    summary: 'Get the instructions for deleting an account as HTML',
    response: fileResponseSchema,
    handle: async ({ database }) => ({
      content: renderPage(ACCOUNT_DELETION_PAGE, await getSettings(database)),
      contentType: 'html',
    }),
  }),
];
