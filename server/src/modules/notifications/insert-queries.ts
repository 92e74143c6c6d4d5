import { sql } from 'kysely';
import type { Database } from '../../database/connection.ts';
import type {
  NotificationCategory,
  NotificationSubjectType,
} from '../../database/tables.generated.ts';

export interface NewNotification {
  userId: string;
  /** Selects the toggle that silences the push. */
  category: NotificationCategory;
  title: string;
  body: string;
  /** What a tap on the notification opens. */
  subject?: { type: NotificationSubjectType; id: string };
  /** Another family's child whom the text is about. Deleting the child deletes the notification. */
  namedChildId?: string;
  isEmailed?: boolean;
}

/** One array for each column keeps any number of rows below the limit of 65,535 parameters. */
export async function insertNotifications(
  database: Database,
  rows: (NewNotification & { id: string })[],
  createdAt: Date,
): Promise<void> {
  await sql`
    insert into notifications
      (created_at, id, user_id, category, title, body, subject_type, subject_id, named_child_id)
    select ${createdAt}::timestamptz, * from unnest(
      ${rows.map((row) => row.id)}::uuid[],
      ${rows.map((row) => row.userId)}::uuid[],
      ${rows.map((row) => row.category)}::notification_category[],
      ${rows.map((row) => row.title)}::text[],
      ${rows.map((row) => row.body)}::text[],
      ${rows.map((row) => row.subject?.type)}::notification_subject_type[],
      ${rows.map((row) => row.subject?.id)}::uuid[],
      ${rows.map((row) => row.namedChildId)}::uuid[]
    )`.execute(database);
}
