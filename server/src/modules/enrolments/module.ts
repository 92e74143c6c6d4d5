import type { Module } from '../../module.ts';

export const enrolmentsModule: Module = {};
