import type { Area } from '../types';

export type AdministrationParams = {
  AdminTerms: undefined;
  AdminTerm: { termId: string };
  TermEditor: { termId?: string };
  AdminPrograms: undefined;
  AdminProgram: { programId: string };
  ProgramEditor: { programId?: string };
  LevelEditor: { programId: string; levelId?: string };
  AdminClasses: { termId?: string };
  AdminClass: { classId: string };
  /** `termId` preselects the term of a new class. */
  ClassEditor: { classId?: string; termId?: string };
  AdminCamps: undefined;
  AdminCamp: { campId: string };
  CampEditor: { campId?: string };
};

export const administrationArea: Area = {};
