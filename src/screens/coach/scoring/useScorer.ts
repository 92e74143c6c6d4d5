import { useToast } from '../../../components/Toast';
import { useDevice } from '../../../contexts/DeviceContext';
import { formatFixture } from '../../../domain/matchLabels';
import { type ScoringLog } from '../../../domain/scoringLog';
import { useScoringQueue } from '../../../services/api/scoring';
import type { Schema } from '../../../services/api/types';
import { useStoredValue } from '../../../services/offline/useStoredValue';

type MatchEvent = Schema<'MatchEvent'>;

export type EventValues = Pick<MatchEvent, 'period' | 'side' | 'capNumber' | 'type'>;

/** Identifies this phone as the scorer of a match. Undefined until it has loaded. */
export function useScoringDeviceId(): string | undefined {
  const [deviceId] = useStoredValue('scoring-device-id', useDevice().createUuid);
  return deviceId;
}

/** The scorer's actions. Each shows at once and is sent when the phone has a connection. */
export function useScorer(log: ScoringLog, deviceId: string) {
  const { createUuid } = useDevice();
  const toast = useToast();
  const { homeTeam, awayTeam } = log.match;
  const label = `Scoring of ${formatFixture(homeTeam.name, awayTeam?.name)}`;
  const queue = useScoringQueue(log.match.id, label);

  const reportStorageFailure = () =>
    toast.showError("This phone couldn't save that. Keep the app open until it has been sent.");

  function uploadEvents(events: MatchEvent[], currentPeriod = log.currentPeriod): void {
    queue.enqueueUpload({ deviceId, currentPeriod, events }).catch(reportStorageFailure);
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
      queue.enqueueFinalisation({ homeGoals, awayGoals }).catch(reportStorageFailure);
    },
  };
}

export type Scorer = ReturnType<typeof useScorer>;
