import type { Module } from '../../module.ts';

export const newsModule: Module = {};
