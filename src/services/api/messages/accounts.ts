import type { Messages } from './types';

export const accountsMessages = {} satisfies Messages;
