import { ADMINS, CONFIRMED_USERS, EVERYONE, type AccessCases } from '../access-case.ts';

export const newsCases: AccessCases = {
  'GET /news': { callers: CONFIRMED_USERS },
  'GET /news/{postId}': { callers: CONFIRMED_USERS, ownership: 'shared' },
  'POST /news/{postId}/read': { callers: CONFIRMED_USERS, ownership: 'shared' },
  'GET /news/images/{imageId}': { callers: EVERYONE, ownership: 'shared' },
  'POST /admin/news': { callers: ADMINS },
  'GET /admin/news/{postId}': { callers: ADMINS },
  'PUT /admin/news/{postId}': { callers: ADMINS },
  'DELETE /admin/news/{postId}': { callers: ADMINS },
  'POST /admin/news/preview': { callers: ADMINS },
  'POST /admin/news/images': { callers: ADMINS },
};
