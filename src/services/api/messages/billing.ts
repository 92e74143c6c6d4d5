import type { Messages } from './types';

export const billingMessages = {} satisfies Messages;
