import type { Messages } from './types';

export const matchDayMessages = {} satisfies Messages;
