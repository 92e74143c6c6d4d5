import type { Messages } from './types';

export const newsMessages = {} satisfies Messages;
