import type { Statistic } from '../../components/StatisticPanel';

/** A statistic whose label agrees in number with `count`. */
export function createCountStatistic(
  count: number,
  singular: string,
  plural = `${singular}s`,
): Statistic {
  return { label: count === 1 ? singular : plural, value: count };
}
