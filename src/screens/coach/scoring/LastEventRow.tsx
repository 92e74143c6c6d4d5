import { View } from 'react-native';
import { Button } from '../../../components/Button';
import { Text } from '../../../components/Text';
import { EVENT_LABELS, formatCap } from '../../../domain/matchLabels';
import { findPlayer, isPersonalFoul } from '../../../domain/matchState';
import type { ScoringLog } from '../../../domain/scoringLog';
import { formatOrdinal } from '../../../domain/text';
import type { Schema } from '../../../services/api/types';
import type { Scorer } from './useScorer';

function describeConsequence({ state, rules }: ScoringLog, event: Schema<'MatchEvent'>) {
  const player = findPlayer(state, event);
  if (!player || !(isPersonalFoul(event.type) || event.type === 'red_card')) return undefined;
  if (player.isOutOfMatch) return { text: 'out of the match', isWarning: true };
  const text = `${formatOrdinal(player.personalFoulCount)} foul`;
  const isWarning = player.personalFoulCount === rules.personalFoulLimit - 1;
  return { text: isWarning ? `${text}, next is out` : text, isWarning };
}

export function LastEventRow({ log, scorer }: { log: ScoringLog; scorer: Scorer }) {
  const event = log.events.at(-1);
  if (!event) {
    return <Text className="py-3 text-center">Tap a cap, then what happened.</Text>;
  }

  const consequence = describeConsequence(log, event);
  const description = `${EVENT_LABELS[event.type]}, ${formatCap(event)}`.toLowerCase();
  return (
    <View className="flex-row items-center gap-3">
      <Text
        aria-live="polite"
        variant="caption"
        weight={consequence?.isWarning ? 'bold' : 'medium'}
        color={consequence?.isWarning ? 'warning' : 'secondary'}
        className="flex-1"
      >
        {`Last: ${description}${consequence ? ` (${consequence.text})` : ''}`}
      </Text>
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
