import type { ProgramsFilter } from '../../../navigation/areas/enrolment';
import type { Schema } from '../../../services/api/types';

const DISCIPLINES = ['water_polo', 'swimming', 'diving'] as const;

function getDefaultDiscipline(programs: Schema<'Catalogue'>['programs'], levelId?: string) {
  const levelProgram = programs.find(({ levels }) => levels.some(({ id }) => id === levelId));
  const offeredDiscipline = DISCIPLINES.find((discipline) =>
    programs.some((program) => program.discipline === discipline),
  );
  return levelProgram?.discipline ?? offeredDiscipline ?? DISCIPLINES[0];
}

/** Drops `id` if `records` has loaded without it, such as a deleted child or an ended term. */
function keepExistingId(id: string | undefined, records: { id: string }[] | undefined) {
  return !records || records.some((record) => record.id === id) ? id : undefined;
}

/** The filter to apply for the route's `params`. An undefined argument has not loaded yet. */
export function resolveFilter(
  params: ProgramsFilter,
  catalogue: Schema<'Catalogue'> | undefined,
  children: { id: string }[] | undefined,
) {
  const levels = catalogue?.programs.flatMap((program) => program.levels);
  return {
    discipline:
      params.discipline ?? getDefaultDiscipline(catalogue?.programs ?? [], params.levelId),
    levelId: keepExistingId(params.levelId, levels),
    childId: keepExistingId(params.childId, children),
    termId: keepExistingId(params.termId, catalogue?.terms),
    weekday: params.weekday,
  };
}
