import type { Task } from '../../jobs/task.ts';
import { findDelivery, listDeviceTokens } from './delivery-queries.ts';
import { getSubject } from './subject.ts';

type DeliveryTask = Task<{ notificationId: string }>;

const PREFERENCE_COLUMNS = {
  news: 'notifyNews',
  events: 'notifyEvents',
  classes: 'notifyClasses',
  payments: 'notifyPayments',
} as const;

export const sendPushTask: DeliveryTask = {
  name: 'send_push',
  maxAttempts: 4,
  // A broadcast queues thousands of pushes, which must not delay a sign-in code or a charge.
  priority: 1,
  async run({ database, pushGateway, now }, { notificationId }) {
    if (!pushGateway) return;
    const delivery = await findDelivery(database, notificationId);
    if (!delivery?.[PREFERENCE_COLUMNS[delivery.category]]) return;

    const { userId, title, body, category } = delivery;
    const deviceTokens = await listDeviceTokens(database, userId, now);
    if (deviceTokens.length === 0) return;

    const subject = getSubject(delivery);
    await pushGateway.send(userId, title, body, {
      deviceTokens,
      category,
      data: { notificationId, subject },
    });
  },
};

export const sendEmailTask: DeliveryTask = {
  name: 'send_notification_email',
  maxAttempts: 12,
  async run({ database, mailer }, { notificationId }) {
    const delivery = await findDelivery(database, notificationId);
    if (!delivery) return;
    await mailer.send({ to: delivery.email, subject: delivery.title, text: delivery.body });
  },
};
