import type { Messages } from './types';

export const competitionsMessages = {} satisfies Messages;
