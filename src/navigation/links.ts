import type { Schema } from '../services/api/types';

const LINK_PATTERN = /^tumbleturn:\/\/([a-z_]+)\/([0-9a-f-]{36})\/?$/i;

/** The subject of `tumbleturn://<type>/<id>`. Null for any other link, such as a payment's return. */
export function parseSubjectLink(url: string): Schema<'NotificationSubject'> | null {
  const [, type, id] = LINK_PATTERN.exec(url) ?? [];
  return type && id ? ({ type, id } as Schema<'NotificationSubject'>) : null;
}
