import { View } from 'react-native';
import { Button } from '../../../components/Button';
import { Text } from '../../../components/Text';
import { EVENT_LABELS, formatCap } from '../../../domain/matchLabels';
import { findPlayer, isPersonalFoul } from '../../../domain/matchState';
import type { ScoringLog } from '../../../domain/scoringLog';
import { formatOrdinal } from '../../../domain/text';
import type { Schema } from '../../../services/api/types';
import type { Scorer } from './useScorer';

/** The foul count of the player of `event`; undefined unless it is a personal foul or a red card. */
function describeFoulState({ state, rules }: ScoringLog, event: Schema<'MatchEvent'>) {
  const player = findPlayer(state, event);
  if (!player || !(isPersonalFoul(event.type) || event.type === 'red_card')) return undefined;
  if (player.isOutOfMatch) return { text: 'Out of the match', color: 'danger' } as const;
  const text = `${formatOrdinal(player.personalFoulCount)} foul`;
  return player.personalFoulCount === rules.personalFoulLimit - 1
    ? ({ text: `${text}, next is out`, color: 'warning' } as const)
    : ({ text, color: 'body' } as const);
}

export function LastEventRow({ log, scorer }: { log: ScoringLog; scorer: Scorer }) {
  const event = log.events.at(-1);
  if (!event) {
    return <Text className="py-3 text-center">Tap a cap, then what happened.</Text>;
  }

  const foulState = describeFoulState(log, event);
  const description = `${EVENT_LABELS[event.type]}, ${formatCap(event)}`.toLowerCase();
  return (
    <View className="flex-row items-center gap-3">
      <View accessible aria-live="polite" className="flex-1">
        <Text variant="caption">{`Last: ${description}`}</Text>
        {foulState && (
          <Text variant="caption" weight="bold" color={foulState.color}>
            {foulState.text}
          </Text>
        )}
      </View>
      <Button
        label="Undo"
        icon="undo"
        variant="subtle"
        size="small"
        onPress={() => scorer.deleteEvent(event)}
      />
    </View>
  );
}
