import { EnrolConfirmScreen } from '../../screens/parent/enrolment/EnrolConfirmScreen';
import { EnrolmentDetailScreen } from '../../screens/parent/enrolment/EnrolmentDetailScreen';
import { EnrolmentResultScreen } from '../../screens/parent/enrolment/EnrolmentResultScreen';
import { CampDetailScreen } from '../../screens/parent/programs/CampDetailScreen';
import { ClassDetailScreen } from '../../screens/parent/programs/ClassDetailScreen';
import { ProgramsScreen } from '../../screens/parent/programs/ProgramsScreen';
import type { EnrolmentTarget } from '../../services/api/enrolments';
import type { Schema } from '../../services/api/types';
import type { Area } from '../types';

/** The params of the Programs tab. They hold its filters, so a link can set any of them. */
export type ProgramsFilter = {
  discipline?: Schema<'Discipline'> | 'camp';
  levelId?: string;
  childId?: string;
  termId?: string;
  weekday?: number;
};

export type EnrolmentParams = {
  ClassDetail: { classId: string; childId?: string };
  CampDetail: { campId: string; childId?: string };
  EnrolConfirm: EnrolmentTarget;
  EnrolmentResult: { enrolmentId: string };
  EnrolmentDetail: { enrolmentId: string };
};

export const enrolmentArea: Area = {
  tabs: { Programs: ProgramsScreen },
  everyone: {
    ClassDetail: ClassDetailScreen,
    CampDetail: CampDetailScreen,
    EnrolConfirm: EnrolConfirmScreen,
    EnrolmentResult: EnrolmentResultScreen,
    EnrolmentDetail: EnrolmentDetailScreen,
  },
};
