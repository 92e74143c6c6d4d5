import { randomUUID } from 'node:crypto';
import type { Context } from '../../../src/context.ts';
import { insertRows } from '../insert-rows.ts';
import { CURRICULUM, type ProgramDefinition } from './curriculum.ts';

export interface SeedLevel {
  id: string;
  name: string;
  skills: { id: string; name: string }[];
}

export interface SeedProgram extends Omit<ProgramDefinition, 'skillsByLevel'> {
  id: string;
  isTaxable: boolean;
  levels: SeedLevel[];
}

export type ProgramKey = keyof typeof CURRICULUM;
export type SeedPrograms = Record<ProgramKey, SeedProgram>;

function buildProgram({ skillsByLevel, ...definition }: ProgramDefinition): SeedProgram {
  const levels = Object.entries(skillsByLevel).map(([levelName, skillNames]) => ({
    id: randomUUID(),
    name: levelName,
    skills: skillNames.map((name) => ({ id: randomUUID(), name })),
  }));
  return { ...definition, id: randomUUID(), isTaxable: definition.stream !== 'learn', levels };
}

export async function seedPrograms({ database }: Context): Promise<SeedPrograms> {
  const entries = Object.entries(CURRICULUM).map(
    ([key, definition]) => [key, buildProgram(definition)] as const,
  );
  const programs = entries.map(([, program]) => program);

  const programRows = programs.map(({ levels, ...columns }) => columns);
  const levelRows = programs.flatMap(({ id: programId, levels }) =>
    levels.map(({ id, name }, index) => ({ id, name, programId, order: index + 1 })),
  );
  const skillRows = programs
    .flatMap((program) => program.levels)
    .flatMap(({ id: levelId, skills }) =>
      skills.map((skill, index) => ({ ...skill, levelId, order: index + 1 })),
    );
  await insertRows(database, 'programs', programRows);
  await insertRows(database, 'levels', levelRows);
  await insertRows(database, 'skills', skillRows);
  return Object.fromEntries(entries) as SeedPrograms;
}
