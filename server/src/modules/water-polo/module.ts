import type { Module } from '../../module.ts';

export const waterPoloModule: Module = {};
