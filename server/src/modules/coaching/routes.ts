import { z } from 'zod';
import { defineRoute, STAFF_ROLES } from '../../http/route.ts';
import { disciplineSchema, noContentSchema } from '../../http/schemas.ts';
import { getAssessmentForm } from './get-assessment-form.ts';
import { getCampRoster, getSessionRoster } from './get-roster.ts';
import { getSafetyDetails } from './get-safety-details.ts';
import { getSchedule } from './get-schedule.ts';
import { recordAssessment } from './record-assessment.ts';
import { recordAttendance } from './record-attendance.ts';
import {
  assessmentFormSchema,
  assessmentInputSchema,
  attendanceMarkSchema,
  campRosterSchema,
  safetyDetailsSchema,
  scheduleQuerySchema,
  scheduleSchema,
  sessionRosterSchema,
} from './schemas.ts';

export const coachingRoutes = [
  defineRoute({
    method: 'get',
    path: '/coaching/schedule',
    summary: "List a coach's sessions on one date, and their coming camps",
    roles: STAFF_ROLES,
    query: scheduleQuerySchema,
    response: scheduleSchema,
    handle: (context, { query }) => getSchedule(context, query),
  }),
  defineRoute({
    method: 'get',
    path: '/sessions/{sessionId}/roster',
    summary: 'Get the children enrolled on the date of a session, with their attendance',
    roles: STAFF_ROLES,
    response: sessionRosterSchema,
    handle: (context, { params }) => getSessionRoster(context, params.sessionId),
  }),
  defineRoute({
    method: 'post',
    path: '/sessions/{sessionId}/attendance',
    summary: 'Mark one child present or absent, or clear the mark; a resend changes nothing',
    roles: STAFF_ROLES,
    body: attendanceMarkSchema,
    response: noContentSchema,
    handle: (context, { params, body }) => recordAttendance(context, params.sessionId, body),
  }),
  defineRoute({
    method: 'get',
    path: '/camps/{campId}/roster',
    summary: 'Get the children booked into a camp',
    roles: STAFF_ROLES,
    response: campRosterSchema,
    handle: (context, { params }) => getCampRoster(context, params.campId),
  }),
  defineRoute({
    method: 'get',
    path: '/children/{childId}/safety-details',
    summary: "Get a child's medical notes and contacts; for a coach, only during the term or camp",
    roles: STAFF_ROLES,
    response: safetyDetailsSchema,
    handle: (context, { params }) => getSafetyDetails(context, params.childId),
  }),
  defineRoute({
    method: 'get',
    path: '/children/{childId}/assessment-form',
    summary: "Get a child's levels, skills and notes in one discipline, for a new assessment",
    roles: STAFF_ROLES,
    query: z.object({ discipline: disciplineSchema }),
    response: assessmentFormSchema,
    handle: (context, { params, query }) =>
      getAssessmentForm(context, params.childId, query.discipline),
  }),
  defineRoute({
    method: 'post',
    path: '/children/{childId}/assessments',
    summary: 'Record skills, a note or a promotion',
    roles: STAFF_ROLES,
    body: assessmentInputSchema,
    response: noContentSchema,
    handle: (context, { params, body }) => recordAssessment(context, params.childId, body),
  }),
];
