import type {
  NotificationCategory,
  NotificationSubjectType,
} from '../database/tables.generated.ts';

export interface PushOptions {
  /** The user's APNs and FCM tokens. Never empty. */
  deviceTokens: string[];
  /** Also the ID of the Android channel. */
  category: NotificationCategory;
  /** Delivered to the app unchanged; it opens the subject when the push is tapped. */
  data: {
    notificationId: string;
    subject: { type: NotificationSubjectType; id: string } | null;
  };
}

export interface PushGateway {
  register(deviceToken: string): Promise<void>;
  /** A rejection is logged and retried. */
  send(userId: string, title: string, body: string, options: PushOptions): Promise<void>;
}
