import { formatDate } from './dates';

export const ROW_HEIGHT = 38;
export const DATE_LABEL_WIDTH = 64;

interface LevelChange {
  assessmentId: string;
  levelName: string;
  rank: number;
  date: string;
}

/** The levels that occur in `history`, highest first. */
export function listChartRows(history: LevelChange[]): LevelChange[] {
  const changeByRank = new Map(history.map((change) => [change.rank, change]));
  return [...changeByRank.values()].sort((first, second) => second.rank - first.rank);
}

export function getRowY(rowIndex: number): number {
  return (rowIndex + 0.5) * ROW_HEIGHT;
}

/**
 * Places `history`, oldest first, at equal intervals, so that two changes on one day stay apart.
 * `dateLabel` is null where it would overlap the label of a later point.
 */
export function layOutPoints(history: LevelChange[], width: number) {
  const rows = listChartRows(history);
  const firstX = DATE_LABEL_WIDTH / 2;
  const lastX = width - DATE_LABEL_WIDTH / 2;
  const interval = history.length > 1 ? (lastX - firstX) / (history.length - 1) : width;
  const labelStep = Math.max(1, Math.ceil(DATE_LABEL_WIDTH / interval));
  const isWithinOneMonth = new Set(history.map(({ date }) => date.slice(0, 7))).size === 1;

  return history.map(({ assessmentId, rank, date }, index) => {
    const hasLabel = (history.length - 1 - index) % labelStep === 0;
    const dateStyle = isWithinOneMonth && history.length > 1 ? 'short' : 'shortMonth';
    return {
      id: assessmentId,
      x: firstX + index * interval,
      y: getRowY(rows.findIndex((row) => row.rank === rank)),
      dateLabel: hasLabel ? formatDate(date, dateStyle) : null,
    };
  });
}

/** An SVG path that steps through `points` and continues level to `width`. */
export function createStepPath(points: { x: number; y: number }[], width: number): string {
  const segments = points.map(({ x, y }, index) => (index === 0 ? `M${x} ${y}` : `H${x} V${y}`));
  return `${segments.join(' ')} H${width}`;
}
