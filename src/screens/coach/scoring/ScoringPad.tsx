import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';
import { ScrollView, View } from 'react-native';
import { ScreenFrame, useContentPadding } from '../../../components/layout/ScreenFrame';
import { StatisticPanel } from '../../../components/StatisticPanel';
import { formatSideColour } from '../../../domain/matchLabels';
import { MATCH_SIDES, type MatchEventType } from '../../../domain/matchState';
import type { CapKey, ScoringLog } from '../../../domain/scoringLog';
import { useIsOnline } from '../../../services/offline/connectivity';
import { CapGrid } from './CapGrid';
import { EventPanel } from './EventPanel';
import { LastEventRow } from './LastEventRow';
import { PeriodButton } from './PeriodButton';
import { Scoreboard } from './Scoreboard';
import { ScoringOptions } from './ScoringOptions';
import { usePeriodClock } from './usePeriodClock';
import type { Scorer } from './useScorer';

/** Below this height, the caps and the event panel fit only in their smaller sizes. */
const MIN_REGULAR_HEIGHT = 690;

/** Below this width, the header fits only the short sync status. */
const MIN_REGULAR_WIDTH = 380;

function describeSyncStatus(isOnline: boolean, unsentCount: number) {
  if (unsentCount === 0) {
    return isOnline
      ? { long: 'Live for families', short: 'Live' }
      : { long: 'Offline · all sent', short: 'Offline' };
  }
  return isOnline
    ? { long: 'Saved on this phone', short: 'Sending' }
    : { long: `Offline · ${unsentCount} to send`, short: `${unsentCount} to send` };
}

interface ScoringPadProps {
  log: ScoringLog;
  scorer: Scorer;
  unsentCount: number;
}

export function ScoringPad({ log, scorer, unsentCount }: ScoringPadProps) {
  const navigation = useNavigation();
  const { paddingBottom } = useContentPadding(false);
  const clock = usePeriodClock(log);
  const [selectedCap, setSelectedCap] = useState<CapKey | null>(null);
  const isOnline = useIsOnline();
  const [size, setSize] = useState({ width: MIN_REGULAR_WIDTH, height: MIN_REGULAR_HEIGHT });
  const isCompact = size.height < MIN_REGULAR_HEIGHT;
  const syncStatus = describeSyncStatus(isOnline, unsentCount);

  // Going back closes the event panel first, as it does a sheet.
  usePreventRemove(selectedCap !== null, () => setSelectedCap(null));

  function recordEvent(cap: CapKey, type: MatchEventType) {
    scorer.addEvent({ ...cap, type, period: log.currentPeriod }, clock.getEventSeconds());
    setSelectedCap(null);
  }

  return (
    <ScreenFrame
      eyebrow={size.width < MIN_REGULAR_WIDTH ? syncStatus.short : syncStatus.long}
      title="Scoring"
      actions={<PeriodButton log={log} scorer={scorer} onFinalised={navigation.goBack} />}
    >
      <View className="flex-1" onLayout={(event) => setSize(event.nativeEvent.layout)}>
        <ScrollView
          contentContainerClassName={`px-3 regular:px-gutter ${isCompact ? 'gap-1.5' : 'gap-3 pt-1.5'}`}
        >
          <Scoreboard log={log} clock={clock} isCompact={isCompact} />
          <CapGrid
            log={log}
            selectedCap={selectedCap}
            isCompact={isCompact}
            setSelectedCap={setSelectedCap}
          />
          <View className="gap-3" style={{ paddingBottom }}>
            <LastEventRow log={log} scorer={scorer} />
            <StatisticPanel
              surface="page"
              statistics={MATCH_SIDES.map((side) => ({
                label: `${formatSideColour(side)} timeouts left`,
                value: log.state.remainingTimeouts[side],
              }))}
            />
            <ScoringOptions log={log} scorer={scorer} clock={clock} />
          </View>
        </ScrollView>
        {selectedCap && (
          <EventPanel
            key={`${selectedCap.side}-${selectedCap.capNumber}`}
            log={log}
            cap={selectedCap}
            maxButtonCount={isCompact ? 6 : 9}
            onSelect={(type) => recordEvent(selectedCap, type)}
            onClose={() => setSelectedCap(null)}
          />
        )}
      </View>
    </ScreenFrame>
  );
}
