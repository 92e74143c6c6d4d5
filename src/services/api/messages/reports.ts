import type { Messages } from './types';

export const reportsMessages = {
  export_too_large: ({ limit }) =>
    `That's more than ${Number(limit).toLocaleString('en-AU')} rows. Choose a term or a status, then export again.`,
} satisfies Messages;
