import type { Module } from '../../module.ts';

export const scoringModule: Module = {};
