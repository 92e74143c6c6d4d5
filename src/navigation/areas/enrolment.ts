import type { Area } from '../types';

export type EnrolmentParams = object;

export const enrolmentArea: Area = {};
