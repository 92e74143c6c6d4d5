import type { Module } from '../../module.ts';

export const catalogueModule: Module = {};
