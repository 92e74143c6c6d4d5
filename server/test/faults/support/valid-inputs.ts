import { randomUUID } from 'node:crypto';
import type { SeedIds } from './extra-records.ts';
import { resolveSchema, type Operation, type Schema } from './openapi.ts';
import type { RequestInput } from './request-input.ts';

/** For fields whose rule is stricter than their schema in openapi.json. */
const VALUES_BY_FIELD_NAME: Record<string, unknown> = {
  abn: '51 824 753 556',
  amountCents: 100,
  arrivalTime: '08:00',
  busTime: '07:30',
  capacity: 60,
  code: '123456',
  contactPhone: '02 5550 1200',
  dob: '2012-06-15',
  emergencyPhone: '0491 570 156',
  endDate: '2027-10-08',
  endTime: '15:00',
  expectedAmountCents: 0,
  maxAge: 19,
  mobile: '0491 570 006',
  password: 'tumbleturn-demo',
  timeZone: 'Australia/Sydney',
  venueLatitude: -33.9,
  venueLongitude: 151.2,
};

const VALUES_BY_FORMAT: Record<string, string> = {
  date: '2027-10-04',
  'date-time': '2027-02-23T08:00:00+11:00',
  email: 'new.parent@example.com',
  uri: 'tumbleturn://payment-return',
};

const DRAW_FILE = Buffer.from('Round,Date,Time,Home,Away\n30,6/3/27,9am,Northbridge,Southgate');
const IMAGE_FILE = Buffer.from(
  'iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAYAAAAfFcSJAAAADUlEQVR42mNk+M9QDwADhgGAWjR9awAAAABJRU5ErkJggg==',
  'base64',
);

/** What an operation needs beyond the values that its schemas and field names give. */
function getOverrides(ids: SeedIds): Record<string, Partial<RequestInput>> {
  const { campId, spareClassId } = ids;
  const matchDate = { body: { date: '2027-03-20' } };
  const spareCoach = { params: { userId: ids.spareCoachId } };
  const invitedCoach = { params: { userId: ids.invitedCoachId } };
  const failedInvoice = { params: { invoiceId: ids.failedInvoiceId } };
  const offer = { params: { enrolmentId: ids.offerId } };
  const liveMatch = { role: 'admin', params: { matchId: ids.liveMatchId } };
  const spareClass = { body: { childId: ids.spareChildId, classId: spareClassId } };
  return {
    'POST /admin/competitions/{competitionId}/draw': { file: DRAW_FILE },
    'POST /admin/competitions/{competitionId}/draw/preview': { file: DRAW_FILE },
    'POST /admin/competitions/{competitionId}/matches': matchDate,
    'POST /admin/enrolments/{enrolmentId}/move': { body: { classId: spareClassId } },
    'POST /admin/invoices/{invoiceId}/void': failedInvoice,
    'PUT /admin/matches/{matchId}': matchDate,
    'POST /admin/news/images': { file: IMAGE_FILE },
    'PUT /admin/programs/{programId}': { body: { discipline: 'water_polo' } },
    'PUT /admin/programs/{programId}/level-order': {
      params: { programId: ids.spareProgramId },
      body: { levelIds: [ids.spareLevelId] },
    },
    'POST /admin/staff/{userId}/deactivate': spareCoach,
    'POST /admin/staff/{userId}/invitation': invitedCoach,
    'DELETE /admin/staff/{userId}/invitation': invitedCoach,
    'PUT /admin/staff/{userId}/role': spareCoach,
    'PUT /admin/terms/{termId}': { body: { startDate: '2027-01-04', endDate: '2027-04-16' } },
    'POST /admin/terms/{termId}/class-copies': { params: { termId: ids.nextTermId } },
    'POST /auth/login': { body: { email: 'priya@example.com' } },
    'DELETE /children/{childId}': { params: { childId: ids.spareChildId } },
    'GET /children/{childId}/assessment-form': { query: { discipline: 'water_polo' } },
    'POST /children/{childId}/assessments': { body: { note: 'Strong kick.' } },
    'GET /enrolment-quote': { query: { campId } },
    'POST /enrolments': spareClass,
    'POST /enrolments/{enrolmentId}/accept': offer,
    'POST /enrolments/{enrolmentId}/checkout': { params: { enrolmentId: ids.cardHoldId } },
    'POST /enrolments/{enrolmentId}/decline': offer,
    'POST /invoices/{invoiceId}/retry': failedInvoice,
    'POST /matches/{matchId}/finalise': { ...liveMatch, body: { homeGoals: 5, awayGoals: 7 } },
    'PUT /matches/{matchId}/result': { params: { matchId: ids.finalMatchId } },
    'PUT /matches/{matchId}/scorer': liveMatch,
    'PUT /matches/{matchId}/teams/{teamId}/roll': { params: { matchId: ids.finalMatchId } },
    'PUT /me/notify-prefs': { body: { news: false } },
    'POST /notices': { role: 'admin' },
    'GET /notices/audience': { role: 'admin' },
    'POST /sessions/{sessionId}/attendance': { params: { sessionId: ids.pastSessionId } },
    'GET /teams/{teamId}/members/{childId}/stand-down': {
      params: { childId: ids.stoodDownChildId },
    },
    'POST /waitlist-entries': spareClass,
  };
}

/** An object gets its required properties only, and an array gets one item. */
export function createValidValue(unresolved: Schema, fieldName: string, ids: SeedIds): unknown {
  const schema = resolveSchema(unresolved);
  if (schema.type === 'object') {
    const createEntry = (name: string) => [
      name,
      createValidValue(schema.properties![name]!, name, ids),
    ];
    return Object.fromEntries((schema.required ?? []).map(createEntry));
  }
  if (schema.items) return [createValidValue(schema.items, fieldName.replace(/s$/, ''), ids)];
  if (fieldName in VALUES_BY_FIELD_NAME) return VALUES_BY_FIELD_NAME[fieldName];
  if ('const' in schema) return schema.const;
  if (schema.enum) return schema.enum[0];
  if (schema.format === 'uuid') return ids[fieldName] ?? randomUUID();
  if (schema.format) return VALUES_BY_FORMAT[schema.format];
  if (schema.pattern) return '09:00';
  if (schema.type === 'string') return 'Example';
  if (schema.type === 'boolean') return false;
  return Math.max(schema.minimum ?? 1, 1);
}

/** An input that passes the validation of `operation` and names records of the seed. */
export function createValidInput(operation: Operation, ids: SeedIds): RequestInput {
  const generated = createValidValue(operation.inputSchema, '', ids) as RequestInput;
  const overrides = getOverrides(ids)[operation.name] ?? {};
  return {
    ...overrides,
    params: { ...generated.params, ...overrides.params },
    query: { ...generated.query, ...overrides.query },
    body: generated.body && { ...generated.body, ...(overrides.body as object) },
  };
}
