import type { Module } from '../../module.ts';
import { sendBroadcastTask } from './create-broadcast.ts';
import { sendEmailTask, sendPushTask } from './delivery-tasks.ts';
import { notificationRoutes } from './routes.ts';

export const notificationsModule: Module = {
  routes: notificationRoutes,
  tasks: [sendPushTask, sendEmailTask, sendBroadcastTask],
};
