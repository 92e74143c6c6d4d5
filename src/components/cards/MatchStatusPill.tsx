import type { Schema } from '../../services/api/types';
import { Pill, type PillProps } from '../Pill';

const PILLS: Partial<Record<Schema<'MatchStatus'>, PillProps>> = {
  live: { label: 'Live', tone: 'accent', icon: 'circle-medium' },
  postponed: { label: 'Postponed', tone: 'warning' },
  cancelled: { label: 'Cancelled', tone: 'danger' },
  forfeit: { label: 'Forfeit', tone: 'neutral' },
};

/** Nothing for a status that the match's time or score already shows. */
export function MatchStatusPill({ status }: { status: Schema<'MatchStatus'> }) {
  const pill = PILLS[status];
  return pill ? <Pill {...pill} /> : null;
}
