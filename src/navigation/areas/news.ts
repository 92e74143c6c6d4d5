import type { Area } from '../types';

export type NewsParams = object;

export const newsArea: Area = {};
