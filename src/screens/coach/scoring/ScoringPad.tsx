import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { ScrollView, View } from 'react-native';
import { ScreenFrame, useContentPadding } from '../../../components/layout/ScreenFrame';
import { StatisticPanel } from '../../../components/StatisticPanel';
import { formatSideColour } from '../../../domain/matchLabels';
import { MATCH_SIDES, type MatchEventType } from '../../../domain/matchState';
import type { CapKey, ScoringLog } from '../../../domain/scoringLog';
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

interface ScoringPadProps {
  log: ScoringLog;
  scorer: Scorer;
  syncStatus: string;
}

export function ScoringPad({ log, scorer, syncStatus }: ScoringPadProps) {
  const navigation = useNavigation();
  const { paddingBottom } = useContentPadding(false);
  const clock = usePeriodClock(log);
  const [selectedCap, setSelectedCap] = useState<CapKey | null>(null);
  const [isCompact, setIsCompact] = useState(false);

  function toggleCap(cap: CapKey) {
    const isSelected = selectedCap?.side === cap.side && selectedCap.capNumber === cap.capNumber;
    setSelectedCap(isSelected ? null : cap);
  }

  function recordEvent(cap: CapKey, type: MatchEventType) {
    scorer.addEvent({ ...cap, type, period: log.currentPeriod }, clock.getEventSeconds());
    setSelectedCap(null);
  }

  return (
    <ScreenFrame
      eyebrow={syncStatus}
      title="Scoring"
      actions={<PeriodButton log={log} scorer={scorer} onFinalised={navigation.goBack} />}
    >
      <View
        className="flex-1"
        onLayout={(event) => setIsCompact(event.nativeEvent.layout.height < MIN_REGULAR_HEIGHT)}
      >
        <ScrollView
          contentContainerClassName={`px-3 regular:px-gutter ${isCompact ? 'gap-1.5' : 'gap-3 pt-1.5'}`}
        >
          <Scoreboard log={log} clock={clock} isCompact={isCompact} />
          <CapGrid log={log} selectedCap={selectedCap} isCompact={isCompact} onSelect={toggleCap} />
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
          />
        )}
      </View>
    </ScreenFrame>
  );
}
