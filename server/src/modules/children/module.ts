import type { Module } from '../../module.ts';

export const childrenModule: Module = {};
