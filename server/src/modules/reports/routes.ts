import { createPage, createPageSchema, pageQuerySchema } from '../../http/pagination.ts';
import { ADMIN_ROLES, defineRoute, fileResponseSchema } from '../../http/route.ts';
import { idSchema } from '../../http/schemas.ts';
import { listAuditEntries } from './audit-queries.ts';
import { listEnrolmentRows } from './enrolment-queries.ts';
import { exportEnrolments, exportInvoices } from './export-csv.ts';
import { listFamilies } from './family-queries.ts';
import { getFamily } from './get-family.ts';
import { listInvoiceRows } from './invoice-queries.ts';
import {
  auditEntrySchema,
  enrolmentFilterSchema,
  enrolmentRowSchema,
  familyRowSchema,
  familySchema,
  invoiceFilterSchema,
  invoiceRowSchema,
  searchFilterSchema,
} from './schemas.ts';

export const reportRoutes = [
  defineRoute({
    method: 'get',
    path: '/admin/enrolments',
    summary: 'List enrolments, newest first',
    roles: ADMIN_ROLES,
    query: pageQuerySchema.extend(enrolmentFilterSchema.shape),
    response: createPageSchema(enrolmentRowSchema),
    handle: async ({ database }, { query }) =>
      createPage(await listEnrolmentRows(database, query), query.limit),
  }),
  defineRoute({
    method: 'get',
    path: '/admin/enrolments/export',
    summary: 'Export enrolments as CSV',
    roles: ADMIN_ROLES,
    query: enrolmentFilterSchema,
    response: fileResponseSchema,
    handle: (context, { query }) => exportEnrolments(context, query),
  }),
  defineRoute({
    method: 'get',
    path: '/admin/invoices',
    summary: 'List invoices, newest first; status=failed is the payment-failure list',
    roles: ADMIN_ROLES,
    query: pageQuerySchema.extend({ ...invoiceFilterSchema.shape, parentId: idSchema.optional() }),
    response: createPageSchema(invoiceRowSchema),
    handle: async ({ database }, { query }) =>
      createPage(await listInvoiceRows(database, query), query.limit),
  }),
  defineRoute({
    method: 'get',
    path: '/admin/invoices/export',
    summary: 'Export invoices as CSV',
    roles: ADMIN_ROLES,
    query: invoiceFilterSchema,
    response: fileResponseSchema,
    handle: (context, { query }) => exportInvoices(context, query),
  }),
  defineRoute({
    method: 'get',
    path: '/admin/families',
    summary: "Find families by a parent's or child's name",
    roles: ADMIN_ROLES,
    query: pageQuerySchema.extend(searchFilterSchema.shape),
    response: createPageSchema(familyRowSchema),
    handle: async ({ database }, { query }) =>
      createPage(await listFamilies(database, query), query.limit),
  }),
  defineRoute({
    method: 'get',
    path: '/admin/families/{parentId}',
    summary: "Get a family's contact details, children and current enrolments",
    roles: ADMIN_ROLES,
    response: familySchema,
    handle: (context, { params }) => getFamily(context, params.parentId),
  }),
  defineRoute({
    method: 'get',
    path: '/admin/audit-entries',
    summary: 'List who changed what, when and why, newest first',
    roles: ADMIN_ROLES,
    query: pageQuerySchema,
    response: createPageSchema(auditEntrySchema),
    handle: async ({ database }, { query }) =>
      createPage(await listAuditEntries(database, query), query.limit),
  }),
];
