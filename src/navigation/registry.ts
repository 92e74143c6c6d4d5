import type { ComponentType } from 'react';
import { accountsArea } from './areas/accounts';
import { administrationArea } from './areas/administration';
import { billingArea } from './areas/billing';
import { coachingArea } from './areas/coaching';
import { competitionsArea } from './areas/competitions';
import { enrolmentArea } from './areas/enrolment';
import { matchDayArea } from './areas/matchDay';
import { newsArea } from './areas/news';
import { reportsArea } from './areas/reports';
import { scoringArea } from './areas/scoring';
import type { Area } from './types';

const areas = [
  accountsArea,
  billingArea,
  enrolmentArea,
  coachingArea,
  competitionsArea,
  matchDayArea,
  scoringArea,
  newsArea,
  administrationArea,
  reportsArea,
];

/** The name and component of each screen in `groups`. Area has checked each against its props. */
export function listScreens(...groups: Exclude<keyof Area, 'effects'>[]) {
  return groups.flatMap((group) =>
    areas.flatMap((area) => Object.entries(area[group] ?? {}) as [string, ComponentType][]),
  );
}

export const effects = areas.flatMap((area) => area.effects ?? []);
