import type { Messages } from './types';

export const coachingMessages = {} satisfies Messages;
