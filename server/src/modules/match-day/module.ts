import type { Module } from '../../module.ts';

export const matchDayModule: Module = {};
