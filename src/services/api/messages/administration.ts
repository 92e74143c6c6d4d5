import type { Messages } from './types';

export const administrationMessages = {} satisfies Messages;
