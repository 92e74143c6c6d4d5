import type { NotificationSubjectType } from '../../database/tables.generated.ts';

/** The subject of a notification or broadcast row, or null if it has none. */
export function getSubject(row: {
  subjectType: NotificationSubjectType | null;
  subjectId: string | null;
}) {
  const { subjectType, subjectId } = row;
  return subjectType && subjectId ? { type: subjectType, id: subjectId } : null;
}
