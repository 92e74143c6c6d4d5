import type { Module } from '../../module.ts';

export const coachingModule: Module = {};
