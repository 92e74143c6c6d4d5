import type { Module } from '../../module.ts';

export const administrationModule: Module = {};
