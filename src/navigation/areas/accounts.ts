import type { Area } from '../types';

export type AccountsParams = object;

export const accountsArea: Area = {};
