import type { Module } from '../../module.ts';
import { eventReminderScan } from './reminder-scan.ts';
import { eventRoutes } from './routes.ts';

export const eventsModule: Module = { routes: eventRoutes, scans: [eventReminderScan] };
