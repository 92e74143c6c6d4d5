import type { Option } from '../../../components/fields/Select';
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

export function listOptions<Value extends string>(labels: Record<Value, string>): Option<Value>[] {
  return (Object.keys(labels) as Value[]).map((value) => ({ value, label: labels[value] }));
}
