import type { Schema } from '../../../services/api/types';

export const STREAM_NAMES: Record<Schema<'AdminProgram'>['stream'], string> = {
  learn: 'Lessons',
  non_competitive: 'Non-competitive',
  competitive: 'Competitive',
  interschool: 'Inter-school',
  national: 'National',
};

export function listActiveLevels(program: Schema<'AdminProgram'>) {
  return program.levels.filter((level) => !level.isArchived);
}
