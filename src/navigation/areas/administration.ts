import { AdminCampScreen } from '../../screens/admin/offerings/AdminCampScreen';
import { AdminCampsScreen } from '../../screens/admin/offerings/AdminCampsScreen';
import { AdminClassesScreen } from '../../screens/admin/offerings/AdminClassesScreen';
import { AdminClassScreen } from '../../screens/admin/offerings/AdminClassScreen';
import { CampEditorScreen } from '../../screens/admin/offerings/CampEditorScreen';
import { ClassEditorScreen } from '../../screens/admin/offerings/ClassEditorScreen';
import { AdminProgramScreen } from '../../screens/admin/programs/AdminProgramScreen';
import { AdminProgramsScreen } from '../../screens/admin/programs/AdminProgramsScreen';
import { LevelEditorScreen } from '../../screens/admin/programs/LevelEditorScreen';
import { ProgramEditorScreen } from '../../screens/admin/programs/ProgramEditorScreen';
import { AdminTermScreen } from '../../screens/admin/terms/AdminTermScreen';
import { AdminTermsScreen } from '../../screens/admin/terms/AdminTermsScreen';
import { TermEditorScreen } from '../../screens/admin/terms/TermEditorScreen';
import { ConsoleScreen } from '../../screens/admin/console/ConsoleScreen';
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

export const administrationArea: Area = {
  tabs: { Console: ConsoleScreen },
  admin: {
    AdminTerms: AdminTermsScreen,
    AdminTerm: AdminTermScreen,
    TermEditor: TermEditorScreen,
    AdminPrograms: AdminProgramsScreen,
    AdminProgram: AdminProgramScreen,
    ProgramEditor: ProgramEditorScreen,
    LevelEditor: LevelEditorScreen,
    AdminClasses: AdminClassesScreen,
    AdminClass: AdminClassScreen,
    ClassEditor: ClassEditorScreen,
    AdminCamps: AdminCampsScreen,
    AdminCamp: AdminCampScreen,
    CampEditor: CampEditorScreen,
  },
};
