import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { ComponentType } from 'react';
import type { AccountsParams } from './areas/accounts';
import type { AdministrationParams } from './areas/administration';
import type { BillingParams } from './areas/billing';
import type { CoachingParams } from './areas/coaching';
import type { CompetitionsParams } from './areas/competitions';
import type { EnrolmentParams, ProgramsFilter } from './areas/enrolment';
import type { MatchDayParams } from './areas/matchDay';
import type { NewsParams } from './areas/news';
import type { ReportsParams } from './areas/reports';
import type { ScoringParams } from './areas/scoring';

export type TabParams = {
  Home: undefined;
  News: undefined;
  Programs: ProgramsFilter | undefined;
  Children: undefined;
  Account: undefined;
  Classes: undefined;
  Teams: undefined;
  Console: undefined;
};

type AllParams = TabParams & {
  Tabs: NavigatorScreenParams<TabParams> | undefined;
} & AccountsParams &
  BillingParams &
  EnrolmentParams &
  CoachingParams &
  CompetitionsParams &
  MatchDayParams &
  ScoringParams &
  NewsParams &
  AdministrationParams &
  ReportsParams;

export type RootParams = { [Name in keyof AllParams]: AllParams[Name] };

export type ScreenProps<Name extends keyof RootParams> = NativeStackScreenProps<RootParams, Name>;

type Screens = { [Name in keyof RootParams]?: ComponentType<ScreenProps<Name>> };

/** The screens of one feature, grouped by who can open them. */
export interface Area {
  /** The first one is the initial screen. */
  signedOut?: Screens;
  /** Shown in place of the tabs while the profile has a `setupStep`. */
  setup?: Screens;
  tabs?: Pick<Screens, keyof TabParams>;
  everyone?: Screens;
  staff?: Screens;
  admin?: Screens;
  /** Components without output that run beside the tabs, such as push registration. */
  effects?: ComponentType[];
}

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type
    interface RootParamList extends RootParams {}
  }
}
