import type { Module } from '../../module.ts';

export const progressModule: Module = {};
