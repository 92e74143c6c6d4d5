import type { Messages } from './types';

export const scoringMessages = {} satisfies Messages;
