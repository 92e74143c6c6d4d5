import { useEffect, useState } from 'react';
import { Pressable, View } from 'react-native';
import { Icon } from '../../../components/Icon';
import { SummaryCard } from '../../../components/SummaryCard';
import { Text } from '../../../components/Text';
import { formatClock, formatScore, formatShortPeriod } from '../../../domain/matchLabels';
import type { ScoringLog } from '../../../domain/scoringLog';
import { Scoreline } from '../../common/match/Scoreline';
import type { PeriodClock } from './usePeriodClock';

const TICK_INTERVAL_MS = 250;

/** Has its own state, so that a tick renders only the digits. */
function ClockDigits({ clock }: { clock: PeriodClock }) {
  const [now, setNow] = useState(Date.now);
  useEffect(() => {
    if (!clock.isRunning) return;
    const timer = setInterval(() => setNow(Date.now()), TICK_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [clock.isRunning]);

  return (
    <Text variant="stackTitle" color="white" style={{ fontVariant: ['tabular-nums'] }}>
      {formatClock(clock.getRemainingSeconds(now))}
    </Text>
  );
}

interface ScoreboardProps {
  log: ScoringLog;
  clock: PeriodClock;
  isCompact: boolean;
}

export function Scoreboard({ log, clock, isCompact }: ScoreboardProps) {
  const { currentPeriod, rules, state } = log;
  const periodLabel = (
    <Text variant="eyebrow" color="white" maxFontSizeMultiplier={1.2}>
      {formatShortPeriod(currentPeriod, rules.periodCount)}
    </Text>
  );
  return (
    <SummaryCard tone="neutral" watermark="whistle" className={isCompact ? 'p-2' : 'px-3 py-3'}>
      <Scoreline log={log} isCompact={isCompact}>
        {currentPeriod > rules.periodCount ? (
          <>
            {periodLabel}
            <Text variant="stackTitle" color="accent">
              {formatScore(state.shootoutScore)}
            </Text>
          </>
        ) : (
          <Pressable
            role="button"
            aria-label={clock.isRunning ? 'Stop the clock' : 'Start the clock'}
            className={`items-center px-1 active:opacity-60 ${isCompact ? 'flex-row gap-1.5' : 'gap-1'}`}
            onPress={clock.toggle}
          >
            <View className="items-center">
              {periodLabel}
              <ClockDigits key={String(clock.isRunning)} clock={clock} />
            </View>
            <View className="h-7 w-7 items-center justify-center rounded-full bg-accent">
              <Icon name={clock.isRunning ? 'pause' : 'play'} size={18} />
            </View>
          </Pressable>
        )}
      </Scoreline>
    </SummaryCard>
  );
}
