import type { Area } from '../types';

export type AdministrationParams = object;

export const administrationArea: Area = {};
