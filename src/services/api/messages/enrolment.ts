import type { Messages } from './types';

export const enrolmentMessages = {} satisfies Messages;
