import type { ErrorCode, ErrorValues } from '../ApiError';

export type Message = string | ((values: ErrorValues) => string);

/** The user's words for each error code of one feature. */
export type Messages = Partial<Record<ErrorCode, Message>>;
