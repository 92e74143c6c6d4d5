import { memo } from 'react';
import { Pressable, View } from 'react-native';
import { CapBadge } from '../../../components/cards/CapBadge';
import { Text } from '../../../components/Text';
import { formatCap } from '../../../domain/matchLabels';
import { findPlayer, MATCH_SIDES } from '../../../domain/matchState';
import {
  describeCap,
  listCapNumbers,
  type CapKey,
  type ScoringLog,
} from '../../../domain/scoringLog';
import { formatCount, joinDetails } from '../../../domain/text';
import type { ColorName } from '../../../theme/tokens';

interface CapGridProps {
  log: ScoringLog;
  selectedCap: CapKey | null;
  isCompact: boolean;
  /** Pass a stable function. */
  setSelectedCap(cap: CapKey | null): void;
}

interface CapButtonProps extends CapKey, Pick<CapGridProps, 'isCompact' | 'setSelectedCap'> {
  fullName: string | null;
  isGoalkeeper: boolean;
  personalFoulCount: number;
  isOutOfMatch: boolean;
  isSelected: boolean;
}

function CapCaption({ text, color }: { text: string; color: ColorName }) {
  return (
    <Text variant="pill" color={color} className="-mt-1" allowFontScaling={false}>
      {text}
    </Text>
  );
}

function FoulDots({ count }: { count: number }) {
  return (
    <View className="flex-row gap-0.5">
      {Array.from({ length: count }, (_, index) => (
        <View key={index} className="h-2 w-2 rounded-full border border-warning bg-accent" />
      ))}
    </View>
  );
}

/** Its props are primitives, so a tap or an event renders only the caps that it changes. */
const CapButton = memo(function CapButton(props: CapButtonProps) {
  const { fullName, isGoalkeeper, personalFoulCount, isOutOfMatch, isSelected, isCompact } = props;
  const cap = { side: props.side, capNumber: props.capNumber };
  return (
    <Pressable
      role="button"
      aria-label={joinDetails(
        formatCap(cap),
        fullName,
        personalFoulCount > 0 && formatCount(personalFoulCount, 'foul'),
        isOutOfMatch && 'out of the match',
        isSelected && 'selected',
      )}
      className="w-1/3 active:opacity-60"
      onPress={() => props.setSelectedCap(isSelected ? null : cap)}
    >
      <View
        className={`rounded-card border-2 regular:p-px ${isSelected ? 'border-accent' : 'border-transparent'}`}
      >
        <CapBadge
          {...cap}
          isGoalkeeper={isGoalkeeper}
          isOut={isOutOfMatch}
          className={isCompact ? 'h-touch' : 'h-control'}
        >
          {cap.capNumber === null && (
            <CapCaption text="Bench" color={cap.side === 'home' ? 'body' : 'white'} />
          )}
          {isOutOfMatch ? (
            <CapCaption text="Out" color="body" />
          ) : (
            <FoulDots count={personalFoulCount} />
          )}
        </CapBadge>
      </View>
    </Pressable>
  );
});

/** Three columns a side. The last cell is the bench, for timeouts, cards and unseen scorers. */
export function CapGrid({ log, selectedCap, ...buttonProps }: CapGridProps) {
  function renderCap(cap: CapKey) {
    const player = findPlayer(log.state, cap);
    return (
      <CapButton
        key={cap.capNumber ?? 'bench'}
        {...cap}
        {...describeCap(log, cap)}
        {...buttonProps}
        personalFoulCount={player?.personalFoulCount ?? 0}
        isOutOfMatch={player?.isOutOfMatch ?? false}
        isSelected={selectedCap?.side === cap.side && selectedCap.capNumber === cap.capNumber}
      />
    );
  }

  return (
    <View className="-mx-1 flex-row gap-1.5">
      {MATCH_SIDES.map((side) => (
        <View key={side} className="flex-1 flex-row flex-wrap content-start">
          {[...listCapNumbers(log, side), null].map((capNumber) => renderCap({ side, capNumber }))}
        </View>
      ))}
    </View>
  );
}
