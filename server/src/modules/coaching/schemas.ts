import { z } from 'zod';
import { createPageSchema, pageQuerySchema } from '../../http/pagination.ts';
import {
  createTextSchema,
  dateSchema,
  disciplineSchema,
  idSchema,
  inputDateSchema,
  timeSchema,
} from '../../http/schemas.ts';
import { childSchema } from '../children/schemas.ts';
import { coachNoteSchema, currentLevelSchema, skillProgressSchema } from '../progress/schemas.ts';

export const scheduleQuerySchema = pageQuerySchema.extend({
  date: inputDateSchema.optional().meta({ description: 'Defaults to today at the venue' }),
  scope: z
    .enum(['own', 'all'])
    .default('own')
    .meta({ description: 'all has an effect only for an administrator' }),
});

export type ScheduleQuery = z.infer<typeof scheduleQuerySchema>;

const scheduledSessionSchema = z
  .object({
    id: idSchema,
    className: z.string(),
    discipline: disciplineSchema,
    levelName: z.string().nullable(),
    startTime: timeSchema,
    durationMin: z.int(),
    coachName: z.string().meta({ description: 'The substitute, if the session has one' }),
    hasSubstitute: z.boolean(),
    isTakenByUser: z.boolean(),
    isCancelled: z.boolean(),
    rosterCount: z.int(),
    markedCount: z.int(),
    reportedAbsenceCount: z.int(),
  })
  .meta({ id: 'ScheduledSession' });

const campShape = {
  id: idSchema,
  title: z.string(),
  discipline: disciplineSchema,
  startDate: dateSchema,
  endDate: dateSchema,
  startTime: timeSchema,
  endTime: timeSchema,
  capacity: z.int(),
};

export const scheduleSchema = createPageSchema(scheduledSessionSchema)
  .extend({
    date: dateSchema,
    week: z.array(z.object({ date: dateSchema, hasSessions: z.boolean() })),
    nextSessionDate: dateSchema.nullable().meta({ description: 'The first after date' }),
    camps: z
      .array(z.object({ ...campShape, rosterCount: z.int() }).meta({ id: 'ScheduledCamp' }))
      .meta({ description: 'The earliest camps that end on or after date' }),
  })
  .meta({ id: 'CoachSchedule' });

/** The app caches rosters on disk, so they hold only a flag for the medical notes. */
const rosterChildSchema = z
  .object({
    id: idSchema,
    firstName: z.string(),
    lastName: z.string(),
    age: z.int(),
    hasMedicalNotes: z.boolean(),
    level: currentLevelSchema.nullable(),
    isReadyForPromotion: z.boolean(),
  })
  .meta({ id: 'RosterChild' });

export const sessionRosterSchema = z
  .object({
    id: idSchema,
    classId: idSchema,
    className: z.string(),
    discipline: disciplineSchema,
    levelId: idSchema.nullable(),
    sessionDate: dateSchema,
    startTime: timeSchema,
    isCancelled: z.boolean(),
    canSendNotice: z.boolean(),
    sessions: z
      .array(z.object({ id: idSchema, sessionDate: dateSchema, isCancelled: z.boolean() }))
      .meta({ description: 'The sessions of the class that the user can open' }),
    children: z.array(
      rosterChildSchema
        .extend({
          present: z.boolean().nullable().meta({ description: 'Null if unmarked' }),
          isReportedAbsent: z.boolean(),
          isFirstSession: z.boolean(),
        })
        .meta({ id: 'SessionRosterChild' }),
    ),
  })
  .meta({ id: 'SessionRoster' });

export const campRosterSchema = z
  .object({ ...campShape, children: z.array(rosterChildSchema) })
  .meta({ id: 'CampRoster' });

const attendanceMarkSchema = z
  .object({
    childId: idSchema,
    present: z.boolean().nullable().meta({ description: 'Null clears the mark' }),
    markedAt: z.iso
      .datetime({ offset: true })
      .refine(
        (text) => inputDateSchema.safeParse(text.slice(0, 10)).success,
        'markedAt must be between 1900 and 2100',
      )
      .meta({ description: 'When the coach made the mark; the latest mark of a child wins' }),
  })
  .meta({ id: 'AttendanceMark' });

export type AttendanceMark = z.infer<typeof attendanceMarkSchema>;

export const attendanceUploadSchema = z.object({
  marks: z.array(attendanceMarkSchema).min(1).max(200),
});

export const attendanceResultSchema = z.object({
  rejectedChildIds: z
    .array(idSchema)
    .meta({ description: 'Not on the roster on that date; the other marks are stored' }),
});

export const safetyDetailsSchema = z
  .object({
    firstName: z.string(),
    lastName: z.string(),
    medicalNotes: z.string().nullable(),
    parentName: z.string(),
    parentMobile: z.string(),
    emergencyName: z.string(),
    emergencyPhone: z.string(),
  })
  .meta({ id: 'SafetyDetails' });

export const assessmentFormSchema = z
  .object({
    child: childSchema,
    currentLevelId: idSchema.nullable(),
    nextLevelId: idSchema.nullable(),
    levels: z
      .array(
        z
          .object({
            id: idSchema,
            name: z.string(),
            programName: z.string(),
            skills: z.array(skillProgressSchema),
          })
          .meta({ id: 'AssessmentLevel' }),
      )
      .meta({ description: 'Lowest first' }),
    notes: z.array(coachNoteSchema),
  })
  .meta({ id: 'AssessmentForm' });

export const assessmentInputSchema = z
  .object({
    id: idSchema.meta({ description: 'Generated by the client, so that a resend changes nothing' }),
    levelId: idSchema.meta({
      description: 'The current level; for a child without one, the first placement',
    }),
    skills: z
      .array(z.object({ skillId: idSchema, isAchieved: z.boolean() }))
      .max(100)
      .default([]),
    note: createTextSchema(2000, 0).default(''),
    promotedToLevelId: idSchema.nullable().default(null),
  })
  .meta({ id: 'AssessmentInput' });

export type AssessmentInput = z.infer<typeof assessmentInputSchema>;
