import { ADMIN_ROLES, defineRoute } from '../../../http/route.ts';
import { importDraw } from './import-draw.ts';
import { previewDraw } from './preview-draw.ts';
import { drawImportResultSchema, drawPreviewSchema } from './schemas.ts';

const CSV_UPLOAD = { encoding: 'multipart', maxSize: 1024 * 1024 } as const;

export const drawRoutes = [
  defineRoute({
    method: 'post',
    path: '/admin/competitions/{competitionId}/draw/preview',
    summary: 'Read a CSV draw and report what importing it would change',
    roles: ADMIN_ROLES,
    bytes: CSV_UPLOAD,
    response: drawPreviewSchema,
    handle: (context, { params, bytes }) => previewDraw(context, params.competitionId, bytes),
  }),
  defineRoute({
    method: 'post',
    path: '/admin/competitions/{competitionId}/draw',
    summary: 'Import a CSV draw, and notify the families of changed matches',
    roles: ADMIN_ROLES,
    bytes: CSV_UPLOAD,
    response: drawImportResultSchema,
    handle: (context, { params, bytes }) => importDraw(context, params.competitionId, bytes),
  }),
];
