import { useState } from 'react';
import { Button } from '../../../components/Button';
import { requestConfirmation } from '../../../components/confirm';
import { SelectField } from '../../../components/fields/Select';
import { SegmentedControl } from '../../../components/SegmentedControl';
import { Sheet } from '../../../components/Sheet';
import { EVENT_LABELS, formatPeriod } from '../../../domain/matchLabels';
import { MATCH_SIDES, type MatchEventType } from '../../../domain/matchState';
import { listNumbers } from '../../../domain/numbers';
import { describeCap, getTeamName, type ScoringLog } from '../../../domain/scoringLog';
import { joinDetails } from '../../../domain/text';
import type { Schema } from '../../../services/api/types';
import { useScorer, type EventValues } from './useScorer';

const MAX_CAP_NUMBER = 20;
const SHOOTOUT_TYPES: MatchEventType[] = ['shootout_goal', 'shootout_miss'];

interface EventSheetProps {
  log: ScoringLog;
  deviceId: string;
  /** Null to add an event that was missed. */
  event: Schema<'MatchEvent'> | null;
  onClose(): void;
}

export function EventSheet({ log, deviceId, event, onClose }: EventSheetProps) {
  const scorer = useScorer(log, deviceId);
  const { periodCount } = log.rules;
  const [values, setValues] = useState<EventValues>(
    event ?? {
      side: 'home',
      capNumber: null,
      type: 'goal',
      period: Math.min(log.currentPeriod, periodCount),
    },
  );
  const updateValues = (changes: Partial<EventValues>) => setValues({ ...values, ...changes });
  const isShootout = values.period > periodCount;
  const types = (Object.keys(EVENT_LABELS) as MatchEventType[]).filter(
    (type) => SHOOTOUT_TYPES.includes(type) === isShootout,
  );

  function saveEvent() {
    if (event) scorer.editEvent(event, values);
    else scorer.addEvent(values);
    onClose();
  }

  async function deleteEvent(deletedEvent: Schema<'MatchEvent'>) {
    const isConfirmed = await requestConfirmation({
      title: 'Delete this event?',
      message: "It's removed from the log and from the player's statistics.",
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    scorer.deleteEvent(deletedEvent);
    onClose();
  }

  return (
    <Sheet
      title={event ? 'Edit event' : 'Add an event'}
      footer={<Button label="Save event" onPress={saveEvent} />}
      onClose={onClose}
    >
      <SegmentedControl
        options={MATCH_SIDES.map((side) => ({ value: side, label: getTeamName(log, side) }))}
        value={values.side}
        onChange={(side) => updateValues({ side })}
      />
      <SelectField
        label="Cap"
        options={[null, ...listNumbers(MAX_CAP_NUMBER)].map((capNumber) => ({
          value: capNumber,
          label:
            capNumber === null
              ? 'Bench, or not seen'
              : joinDetails(
                  `Cap ${capNumber}`,
                  describeCap(log, { ...values, capNumber }).fullName,
                ),
        }))}
        value={values.capNumber}
        onChange={(capNumber) => updateValues({ capNumber })}
      />
      <SelectField
        label="Event"
        options={types.map((type) => ({ value: type, label: EVENT_LABELS[type] }))}
        value={values.type}
        onChange={(type) => updateValues({ type })}
      />
      {!isShootout && (
        <SelectField
          label="Period"
          options={listNumbers(periodCount).map((period) => ({
            value: period,
            label: formatPeriod(period, periodCount),
          }))}
          value={values.period}
          onChange={(period) => updateValues({ period })}
        />
      )}
      {event && (
        <Button label="Delete event" variant="danger" onPress={() => void deleteEvent(event)} />
      )}
    </Sheet>
  );
}
