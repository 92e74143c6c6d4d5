import { useState } from 'react';
import { Pressable, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon } from '../../../components/Icon';
import { Text } from '../../../components/Text';
import { EVENT_LABELS, formatCap } from '../../../domain/matchLabels';
import { findPlayer, type MatchEventType } from '../../../domain/matchState';
import { describeCap, type CapKey, type ScoringLog } from '../../../domain/scoringLog';
import { formatCount, joinDetails } from '../../../domain/text';
import { shadows } from '../../../theme/tokens';

const GOAL_TYPES: MatchEventType[] = ['goal', 'extra_player_goal', 'penalty_goal'];
const FOUL_TYPES: MatchEventType[] = ['exclusion', 'penalty_foul'];
const PLAY_TYPES: MatchEventType[] = ['assist', 'steal', 'missed_shot', 'sprint_won'];
const SANCTION_TYPES: MatchEventType[] = [
  'misconduct',
  'violent_action',
  'yellow_card',
  'red_card',
];

const SHORT_LABELS: Partial<Record<MatchEventType, string>> = { extra_player_goal: 'Extra player' };

/** The likeliest types come first; the first row is the primary one. */
function listEventTypes(log: ScoringLog, cap: CapKey): MatchEventType[] {
  if (log.currentPeriod > log.rules.periodCount) return ['shootout_goal', 'shootout_miss'];
  if (cap.capNumber === null) return ['timeout', ...GOAL_TYPES, 'yellow_card', 'red_card'];
  const { isGoalkeeper } = describeCap(log, cap);
  return isGoalkeeper
    ? ['save', ...FOUL_TYPES, ...PLAY_TYPES, ...GOAL_TYPES, ...SANCTION_TYPES]
    : [...GOAL_TYPES, ...FOUL_TYPES, ...PLAY_TYPES, 'save', ...SANCTION_TYPES];
}

function describeCapState(log: ScoringLog, cap: CapKey): string | undefined {
  if (cap.capNumber === null) {
    return `${formatCount(log.state.remainingTimeouts[cap.side], 'timeout')} left`;
  }
  const player = findPlayer(log.state, cap);
  if (player?.isOutOfMatch) return 'Out of the match';
  if (player?.personalFoulCount === log.rules.personalFoulLimit - 1) return 'Next foul is out';
}

function PanelButton(props: { label: string; isPrimary?: boolean; onPress(): void }) {
  return (
    <View className="grow basis-1/3 p-1">
      <Pressable
        role="button"
        className={`min-h-touch grow items-center justify-center rounded-chip border px-0.5 active:opacity-60 ${props.isPrimary ? 'border-accent bg-accent' : 'border-line bg-white'}`}
        onPress={props.onPress}
      >
        <Text variant="label" color="ink" className="text-center" maxFontSizeMultiplier={1.2}>
          {props.label}
        </Text>
      </Pressable>
    </View>
  );
}

interface EventPanelProps {
  log: ScoringLog;
  cap: CapKey;
  /** How many buttons fit below the caps. The rest are behind More. */
  maxButtonCount: number;
  onSelect(type: MatchEventType): void;
  onClose(): void;
}

/** The second tap of an event: its type, for the selected cap. */
export function EventPanel({ log, cap, maxButtonCount, onSelect, onClose }: EventPanelProps) {
  const insets = useSafeAreaInsets();
  const [isExpanded, setIsExpanded] = useState(false);
  const types = listEventTypes(log, cap);
  const isTruncated = !isExpanded && types.length > maxButtonCount;
  const isPrimary = (type: MatchEventType) =>
    type === types[0] || (types[0] === 'goal' && GOAL_TYPES.includes(type));

  return (
    <View
      className="absolute inset-x-0 bottom-0 max-h-full rounded-t-sheet bg-white px-3 regular:px-4"
      style={{ paddingBottom: Math.max(insets.bottom, 6), boxShadow: shadows.floating }}
    >
      <View className="flex-row items-center -mb-1.5 min-h-touch gap-2 pl-1.5">
        <Text variant="rowTitle" numberOfLines={1} maxFontSizeMultiplier={1.2} className="flex-1">
          {joinDetails(formatCap(cap), describeCap(log, cap).fullName)}
        </Text>
        <Text variant="caption" weight="bold" color="warning" maxFontSizeMultiplier={1.2}>
          {describeCapState(log, cap)}
        </Text>
        <Pressable
          role="button"
          aria-label="Close"
          className="h-touch w-touch items-center justify-center active:opacity-60"
          onPress={onClose}
        >
          <Icon name="close" color="body" />
        </Pressable>
      </View>
      <ScrollView contentContainerClassName="flex-row flex-wrap">
        {(isTruncated ? types.slice(0, maxButtonCount - 1) : types).map((type) => (
          <PanelButton
            key={type}
            label={SHORT_LABELS[type] ?? EVENT_LABELS[type]}
            isPrimary={isPrimary(type)}
            onPress={() => onSelect(type)}
          />
        ))}
        {isTruncated && <PanelButton label="More" onPress={() => setIsExpanded(true)} />}
      </ScrollView>
    </View>
  );
}
