import { createClass } from '../../factories/catalogue.ts';
import { createEnrolment } from '../../factories/enrolments.ts';
import { createFamily } from '../../factories/users.ts';
import {
  ADMINS,
  CONFIRMED_USERS,
  EVERYONE,
  type AccessCase,
  type AccessCases,
  type Ownership,
  type RecordIds,
} from '../access-case.ts';
import { invoiceOwnership } from './billing.ts';

function createFamilyCase(request: Omit<Ownership, 'arrange'> = {}): AccessCase {
  const arrange: Ownership['arrange'] = async (server) => {
    const { parent: owner, child } = await createFamily(server);
    const { id: classId, sessions } = await createClass(server);
    const { id: enrolmentId } = await createEnrolment(server, { childId: child.id, classId });
    return { owner, ids: { childId: child.id, classId, enrolmentId, sessionId: sessions[0]!.id } };
  };
  return { callers: CONFIRMED_USERS, ownership: { arrange, ...request } };
}

const createTarget = ({ childId, classId }: RecordIds) => ({ childId, classId });

export const enrolmentsCases: AccessCases = {
  'GET /classes/{classId}/eligibility': { callers: CONFIRMED_USERS, ownership: 'shared' },
  'GET /camps/{campId}/eligibility': { callers: CONFIRMED_USERS, ownership: 'shared' },
  'GET /enrolment-quote': createFamilyCase({ createQuery: createTarget }),
  'POST /enrolments': createFamilyCase({
    createBody: (ids) => ({ ...createTarget(ids), expectedAmountCents: 25_000 }),
  }),
  'POST /waitlist-entries': createFamilyCase({ createBody: createTarget }),
  'GET /children/{childId}/enrolments': createFamilyCase(),
  'GET /enrolments/{enrolmentId}': createFamilyCase(),
  'POST /enrolments/{enrolmentId}/accept': createFamilyCase({
    createBody: () => ({ expectedAmountCents: 25_000 }),
  }),
  'POST /enrolments/{enrolmentId}/decline': createFamilyCase(),
  'GET /enrolments/{enrolmentId}/cancellation': createFamilyCase(),
  'POST /enrolments/{enrolmentId}/cancel': createFamilyCase({ createBody: () => ({}) }),
  'PUT /enrolments/{enrolmentId}/absences/{sessionId}': createFamilyCase(),
  'DELETE /enrolments/{enrolmentId}/absences/{sessionId}': createFamilyCase(),
  'POST /enrolments/{enrolmentId}/checkout': createFamilyCase({
    createBody: () => ({ returnUrl: 'tumbleturn://payment-return' }),
  }),
  'POST /invoices/{invoiceId}/retry': { callers: CONFIRMED_USERS, ownership: invoiceOwnership },
  'POST /webhooks/payments': { callers: EVERYONE },
  'GET /admin/enrolments/{enrolmentId}/cancellation': { callers: ADMINS },
  'POST /admin/enrolments/{enrolmentId}/cancel': { callers: ADMINS },
  'POST /admin/enrolments/{enrolmentId}/move': { callers: ADMINS },
  'POST /admin/invoices/{invoiceId}/void': { callers: ADMINS },
};
