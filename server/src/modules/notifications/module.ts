import type { Module } from '../../module.ts';
import { sendEmailTask, sendPushTask } from './delivery-tasks.ts';

export const notificationsModule: Module = { tasks: [sendPushTask, sendEmailTask] };
