import { useDevice } from '../../../contexts/DeviceContext';
import { formatFixture } from '../../../domain/matchLabels';
import type { ScoringLog } from '../../../domain/scoringLog';
import { useScoringQueue } from '../../../services/api/scoring';
import type { Schema } from '../../../services/api/types';
import { useStorageErrorToast } from '../useStorageErrorToast';

type MatchEvent = Schema<'MatchEvent'>;

export type EventValues = Pick<MatchEvent, 'period' | 'side' | 'capNumber' | 'type'>;

/** The scorer's actions. Each shows at once and is sent when the phone has a connection. */
export function useScorer(log: ScoringLog, deviceId: string) {
  const { createUuid } = useDevice();
  const showStorageError = useStorageErrorToast();
  const { homeTeam, awayTeam } = log.match;
  const label = `Scoring of ${formatFixture(homeTeam.name, awayTeam?.name)}`;
  const queue = useScoringQueue(log.match.id, label);

  function uploadEvents(events: MatchEvent[], currentPeriod = log.currentPeriod): void {
    queue.enqueueUpload({ deviceId, currentPeriod, events }).catch(showStorageError);
  }

  function editEvent(event: MatchEvent, changes: Partial<MatchEvent>): void {
    uploadEvents([{ ...event, ...changes, revision: event.revision + 1 }]);
  }

  return {
    /** Also starts a scheduled match. */
    setPeriod: (period: number) => uploadEvents([], period),
    addEvent(values: EventValues, clockSeconds: number | null = null) {
      const identity = { id: createUuid(), revision: 1, sequence: log.nextSequence };
      uploadEvents([{ ...values, ...identity, clockSeconds, isDeleted: false }]);
    },
    editEvent,
    deleteEvent: (event: MatchEvent) => editEvent(event, { isDeleted: true }),
    finaliseMatch() {
      const { home: homeGoals, away: awayGoals } = log.state.score;
      queue.enqueueFinalisation({ homeGoals, awayGoals }).catch(showStorageError);
    },
  };
}

export type Scorer = ReturnType<typeof useScorer>;
