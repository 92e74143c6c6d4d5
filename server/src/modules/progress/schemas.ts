import { z } from 'zod';
import { dateSchema, disciplineSchema, idSchema } from '../../http/schemas.ts';
import { childSchema } from '../children/schemas.ts';

/** In the order in which the app lists them. */
export const DISCIPLINES = ['water_polo', 'swimming', 'diving'] as const;

export const currentLevelSchema = z
  .object({
    levelId: idSchema,
    levelName: z.string(),
    skillCount: z.int(),
    achievedSkillCount: z.int(),
  })
  .meta({ id: 'CurrentLevel' });

export const childOverviewSchema = childSchema
  .extend({
    disciplines: z.array(
      z.object({ discipline: disciplineSchema, level: currentLevelSchema.nullable() }),
    ),
  })
  .meta({ id: 'ChildOverview' });

export const skillProgressSchema = z
  .object({ id: idSchema, name: z.string(), achievedDate: dateSchema.nullable() })
  .meta({ id: 'SkillProgress' });

export const coachNoteSchema = z
  .object({ id: idSchema, text: z.string(), coachName: z.string().nullable(), date: dateSchema })
  .meta({ id: 'CoachNote' });

const levelChangeSchema = z
  .object({
    assessmentId: idSchema,
    levelName: z.string(),
    rank: z.int().meta({ description: 'Greater for a higher level of the discipline' }),
    date: dateSchema,
  })
  .meta({ id: 'LevelChange' });

const disciplineProgressSchema = z
  .object({
    discipline: disciplineSchema,
    level: z
      .object({
        id: idSchema,
        name: z.string(),
        programName: z.string(),
        position: z.int().meta({ description: 'From 1 to levelCount, within the program' }),
        levelCount: z.int(),
        isRecentPromotion: z.boolean(),
        isEnrolledAtLevel: z.boolean(),
      })
      .nullable(),
    skills: z.array(skillProgressSchema),
    lastAssessedDate: dateSchema.nullable(),
    attendancePercent: z.int().nullable().meta({ description: 'Null until a session is marked' }),
    levelHistory: z.array(levelChangeSchema).meta({ description: 'Oldest first' }),
    notes: z.array(coachNoteSchema).meta({ description: 'Newest first' }),
    teams: z.array(
      z.object({ id: idSchema, name: z.string(), competitionName: z.string(), goalCount: z.int() }),
    ),
  })
  .meta({ id: 'DisciplineProgress' });

export const childProgressSchema = z
  .object({ child: childSchema, disciplines: z.array(disciplineProgressSchema) })
  .meta({ id: 'ChildProgress' });
