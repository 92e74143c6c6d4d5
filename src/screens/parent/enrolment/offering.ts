import type { Statistic } from '../../../components/StatisticPanel';
import {
  formatDate,
  formatDateRange,
  formatTime,
  formatTimeRange,
  formatWeekday,
} from '../../../domain/dates';
import type { Schema } from '../../../services/api/types';

type Offering = Schema<'EnrolmentOffering'>;

/** The key of the offering's tone and icon. */
export function getActivity({ kind, discipline }: Offering) {
  return kind === 'camp' ? kind : discipline;
}

/** "Tuesdays" for a class; the dates for a camp. */
export function formatDays({ weekday, startDate, endDate }: Offering): string {
  return weekday === null ? formatDateRange(startDate, endDate) : `${formatWeekday(weekday)}s`;
}

/** Such as "Tuesdays". A longer name is abbreviated, so that three statistics fit 320 points. */
export function getWeekdayStatistic(weekday: number): Statistic {
  const name = formatWeekday(weekday);
  return { value: name.length > 'Tuesday'.length ? name.slice(0, 3) : `${name}s`, label: 'Weekly' };
}

export function getTimeStatistic(offering: Pick<Offering, 'startTime' | 'durationMin'>): Statistic {
  return { value: formatTime(offering.startTime), label: `${offering.durationMin} minutes` };
}

export function listCampStatistics({ startDate, startTime, endTime }: Offering): Statistic[] {
  return [
    { value: formatDate(startDate), label: 'First day' },
    { value: formatTime(startTime), label: 'Drop-off' },
    { value: formatTime(endTime), label: 'Pick-up' },
  ];
}

/** The days on one line and the times on another. */
export function formatSchedule(offering: Offering): string {
  return `${formatDays(offering)}\n${formatTimeRange(offering.startTime, offering.endTime)}`;
}

export function toOfferingReference({ kind, id }: Offering) {
  return kind === 'camp' ? { campId: id } : { classId: id };
}
