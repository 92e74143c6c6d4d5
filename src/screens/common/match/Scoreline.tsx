import type { PropsWithChildren } from 'react';
import { View } from 'react-native';
import { Text } from '../../../components/Text';
import { formatSideColour } from '../../../domain/matchLabels';
import type { MatchSide } from '../../../domain/matchState';
import { getTeamName, type ScoringLog } from '../../../domain/scoringLog';

/** A team has a third of the card's width, so larger text would break within a word. */
const MAX_FONT_SCALE = 1.3;

interface ScorelineProps extends PropsWithChildren {
  log: ScoringLog;
  /** Replaces the score of `log`. */
  score?: Record<MatchSide, number | string>;
  /** Leaves out the cap colours and shrinks the score, for a short screen. */
  isCompact?: boolean;
}

function TeamScore({
  log,
  score = log.score,
  side,
  isCompact,
}: ScorelineProps & { side: MatchSide }) {
  const teamName = getTeamName(log, side);
  return (
    <View
      accessible
      role="group"
      aria-label={`${teamName} ${score[side]}`}
      className="flex-1 items-center"
    >
      <Text variant={isCompact ? 'title' : 'score'} color="white">
        {score[side]}
      </Text>
      <Text
        variant={isCompact ? 'label' : 'rowTitle'}
        color="white"
        numberOfLines={isCompact ? 1 : 2}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        className="text-center"
      >
        {teamName}
      </Text>
      {!isCompact && (
        <Text
          variant="caption"
          color="white"
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          className="text-center"
        >
          {formatSideColour(side)} caps
        </Text>
      )}
    </View>
  );
}

/** Both teams' scores on a SummaryCard, with `children` between them. */
export function Scoreline({ children, ...props }: ScorelineProps) {
  return (
    <View className="flex-row gap-1">
      <TeamScore {...props} side="home" />
      <View className="items-center justify-center">{children}</View>
      <TeamScore {...props} side="away" />
    </View>
  );
}
