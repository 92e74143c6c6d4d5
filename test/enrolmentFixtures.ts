import type { Schema } from '../src/services/api/types';

const child = { id: 'child-1', firstName: 'Anika', lastName: 'Nair' };

const offering: Schema<'EnrolmentOffering'> = {
  id: 'class-1',
  kind: 'class',
  name: '15A Girls squad',
  discipline: 'water_polo',
  periodName: 'Term 1, 2027',
  startDate: '2027-02-02',
  endDate: '2027-04-06',
  weekday: 2,
  startTime: '16:15',
  endTime: '17:45',
  durationMin: 90,
  coachName: 'Sam Okafor',
};

export const QUOTE: Schema<'EnrolmentQuote'> = {
  child,
  offering,
  age: 14,
  action: 'enrol',
  refusal: null,
  enrolment: null,
  waitlistCount: 0,
  pastDates: ['2027-02-16'],
  chargedDates: ['2027-02-23', '2027-03-02'],
  unitPriceCents: 2500,
  amountCents: 5000,
  gstCents: 455,
  dueDate: '2027-02-23',
  isDueToday: true,
  freeCancellationUntil: '2027-02-23T16:15:00+11:00',
  paymentMethods: ['direct_debit'],
  mandate: { id: 'mandate-1', status: 'active', isUsable: true, last4: '3456', createdAt: null },
};

export const ENROLMENT: Schema<'EnrolmentDetail'> = {
  id: 'enrolment-1',
  status: 'active',
  pendingReason: null,
  pendingUntil: null,
  waitlistPos: null,
  cancellationReason: null,
  offering,
  child,
  createdAt: '2027-02-01T09:00:00+11:00',
  invoice: null,
  sessions: [
    {
      id: 'session-1',
      date: '2027-03-02',
      hasStarted: false,
      isCancelled: false,
      isAbsenceReported: false,
      canReportAbsence: true,
    },
  ],
  canCancel: true,
  freeCancellationUntil: null,
};
