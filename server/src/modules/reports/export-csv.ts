import { stringify } from 'csv-stringify/sync';
import type { Streamable } from 'kysely';
import { parsePhoneNumberFromString } from 'libphonenumber-js/max';
import type { Context } from '../../context.ts';
import { getVenueDate } from '../../time/venue-time.ts';
import { selectMatchingEnrolmentRows, type EnrolmentRow } from './enrolment-queries.ts';
import { selectMatchingInvoiceRows, type InvoiceRow } from './invoice-queries.ts';
import { reportProblems } from './problems.ts';
import type { EnrolmentFilter, InvoiceFilter } from './schemas.ts';

export const MAX_EXPORT_ROW_COUNT = 20_000;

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

/** Streams the rows of `query`, which bounds memory and lets other requests run between batches. */
async function createCsvFile<Row>(
  context: Context,
  name: string,
  columns: Columns<Row>,
  query: { limit(rowCount: number): Streamable<Row> },
) {
  const getters = Object.values(columns);
  const header = stringify([Object.keys(columns)], { ...CSV_OPTIONS, bom: true });
  // A string that is built by concatenation retains its parts, at many times the size of its bytes.
  const lines: Buffer[] = [];
  for await (const row of query.limit(MAX_EXPORT_ROW_COUNT + 1).stream(BATCH_SIZE)) {
    const cells = getters.map((getCell) => getCell(row, context.timeZone));
    lines.push(Buffer.from(stringify([cells], CSV_OPTIONS)));
  }
  if (lines.length > MAX_EXPORT_ROW_COUNT) {
    const detail = `the filter matches more than ${MAX_EXPORT_ROW_COUNT} rows`;
    throw reportProblems.create('export_too_large', detail, { limit: MAX_EXPORT_ROW_COUNT });
  }
  return {
    content: Buffer.concat([Buffer.from(header), ...lines]),
    contentType: 'text/csv; charset=utf-8',
    fileName: `${name}-${context.today}.csv`,
  };
}

export function exportEnrolments(context: Context, filter: EnrolmentFilter) {
  const query = selectMatchingEnrolmentRows(context.database, filter);
  return createCsvFile(context, 'enrolments', ENROLMENT_COLUMNS, query);
}

/** An export of failed invoices also has each one's cause and deadline. */
export function exportInvoices(context: Context, filter: InvoiceFilter) {
  const query = selectMatchingInvoiceRows(context.database, filter);
  return filter.status === 'failed'
    ? createCsvFile(context, 'failed-payments', FAILURE_COLUMNS, query)
    : createCsvFile(context, 'invoices', INVOICE_COLUMNS, query);
}
