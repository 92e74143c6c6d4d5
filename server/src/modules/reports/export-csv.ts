import { stringify } from 'csv-stringify/sync';
import { parsePhoneNumberFromString } from 'libphonenumber-js/max';
import type { Context } from '../../context.ts';
import { createPage, type PageQuery } from '../../http/pagination.ts';
import { getVenueDate } from '../../time/venue-time.ts';
import { listEnrolmentRows, type EnrolmentRow } from './enrolment-queries.ts';
import { listInvoiceRows, type InvoiceRow } from './invoice-queries.ts';
import { reportProblems } from './problems.ts';
import type { EnrolmentFilter, InvoiceFilter } from './schemas.ts';

export const MAX_EXPORT_ROW_COUNT = 20_000;

/** Divides MAX_EXPORT_ROW_COUNT. */
const BATCH_SIZE = 500;

const CSV_OPTIONS = { record_delimiter: 'windows', quoted_match: /[\r\n]/, escape_formulas: true };

/** Keyed by the column's heading. */
type Columns<Row> = Record<string, (row: Row, timeZone: string) => string | number | null>;

/** `pending_payment` is "Pending payment". */
function formatEnumValue(value: string | null): string | null {
  return value && value.charAt(0).toUpperCase() + value.slice(1).replaceAll('_', ' ');
}

/** The national format has spaces, so a spreadsheet keeps its leading zero. */
function formatPhone(phoneNumber: string | null): string | null {
  return parsePhoneNumberFromString(phoneNumber ?? '')?.formatNational() ?? null;
}

const formatDollars = (amountCents: number) => (amountCents / 100).toFixed(2);

const ENROLMENT_COLUMNS: Columns<EnrolmentRow> = {
  Child: (row) => row.childName,
  'Class or camp': (row) => row.title,
  Discipline: (row) => formatEnumValue(row.discipline),
  Term: (row) => row.termName,
  Status: (row) => formatEnumValue(row.pendingReason ?? row.status),
  'Waitlist position': (row) => row.waitlistPos,
  'Requested on': (row, timeZone) => getVenueDate(row.createdAt, timeZone),
  Parent: (row) => row.parentName,
  Email: (row) => row.email,
  Mobile: (row) => formatPhone(row.mobile),
};

const INVOICE_COLUMNS: Columns<InvoiceRow> = {
  Invoice: (row) => row.number,
  Status: (row) => formatEnumValue(row.status),
  Child: (row) => row.childName,
  'Class or camp': (row) => row.title,
  Period: (row) => row.periodName,
  Amount: (row) => formatDollars(row.amountCents),
  GST: (row) => formatDollars(row.gstCents),
  Refunded: (row) => formatDollars(row.refundedCents),
  'Due on': (row) => row.dueDate,
  'Paid on': (row, timeZone) => row.paidAt && getVenueDate(row.paidAt, timeZone),
  Method: (row) => formatEnumValue(row.paymentMethod),
  Parent: (row) => row.parentName,
  Email: (row) => row.email,
  Mobile: (row) => formatPhone(row.parentMobile),
};

const FAILURE_COLUMNS: Columns<InvoiceRow> = {
  ...INVOICE_COLUMNS,
  Cause: (row) => formatEnumValue(row.failureReason),
  'Cancels on': (row, timeZone) => row.heldUntil && getVenueDate(row.heldUntil, timeZone),
};

/** Reads and formats BATCH_SIZE rows at a time, which bounds memory and lets other requests run. */
async function createCsvFile<Row extends { id: string }>(
  context: Context,
  name: string,
  columns: Columns<Row>,
  listRows: (page: PageQuery) => Promise<Row[]>,
) {
  const getters = Object.values(columns);
  let content = stringify([Object.keys(columns)], { ...CSV_OPTIONS, bom: true });
  let cursor: string | undefined;
  for (let rowCount = 0; rowCount < MAX_EXPORT_ROW_COUNT; rowCount += BATCH_SIZE) {
    const { items, nextCursor } = createPage(
      await listRows({ cursor, limit: BATCH_SIZE }),
      BATCH_SIZE,
    );
    const records = items.map((row) => getters.map((getCell) => getCell(row, context.timeZone)));
    content += stringify(records, CSV_OPTIONS);
    if (!nextCursor)
      return { content, contentType: 'text/csv', fileName: `${name}-${context.today}.csv` };
    cursor = nextCursor;
  }
  const detail = `the filter matches more than ${MAX_EXPORT_ROW_COUNT} rows`;
  throw reportProblems.create('export_too_large', detail, { limit: MAX_EXPORT_ROW_COUNT });
}

export function exportEnrolments(context: Context, filter: EnrolmentFilter) {
  const listRows = (page: PageQuery) => listEnrolmentRows(context.database, { ...filter, ...page });
  return createCsvFile(context, 'enrolments', ENROLMENT_COLUMNS, listRows);
}

/** An export of failed invoices also has each one's cause and deadline. */
export function exportInvoices(context: Context, filter: InvoiceFilter) {
  const listRows = (page: PageQuery) => listInvoiceRows(context.database, { ...filter, ...page });
  return filter.status === 'failed'
    ? createCsvFile(context, 'failed-payments', FAILURE_COLUMNS, listRows)
    : createCsvFile(context, 'invoices', INVOICE_COLUMNS, listRows);
}
