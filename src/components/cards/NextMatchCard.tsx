import { useNavigation } from '@react-navigation/native';
import { Pressable, View } from 'react-native';
import { formatRelativeDay, formatTime } from '../../domain/dates';
import { formatStandDown } from '../../domain/matchDay';
import { CAP_COLOUR_NAMES, formatRound } from '../../domain/matchLabels';
import { joinDetails } from '../../domain/text';
import { useReplyMutation } from '../../services/api/matchDay';
import type { Schema } from '../../services/api/types';
import { useVenueClock } from '../../services/api/useVenueClock';
import { useIsOnline } from '../../services/offline/connectivity';
import { Button } from '../Button';
import { Icon, type IconName } from '../Icon';
import { Pill } from '../Pill';
import { StatisticPanel, type Statistic } from '../StatisticPanel';
import { SummaryCard, SummaryHeader } from '../SummaryCard';
import { Text } from '../Text';
import { useToast } from '../Toast';

type NextMatch = Schema<'NextMatch'>;
type Score = NonNullable<NextMatch['liveScore']>;

function listStatistics(match: NextMatch): Statistic[] {
  const { selection, arrivesAt } = match;
  const colourName = CAP_COLOUR_NAMES[match.capColour];
  const cap = selection
    ? { label: 'Cap', value: `${colourName} ${selection.capNumber}` }
    : { label: 'Caps', value: colourName };
  return [
    ...(arrivesAt ? [{ label: 'Arrive', value: formatTime(arrivesAt) }] : []),
    { label: 'Start', value: formatTime(match.startsAt) },
    cap,
  ];
}

function describeStatus(match: NextMatch): { icon: IconName; text: string } {
  const { firstName, availability, standDownEndDate } = match;
  if (standDownEndDate) return { icon: 'bandage', text: formatStandDown(standDownEndDate) };
  if (availability?.isAvailable === false) {
    return { icon: 'close-circle', text: `${firstName} can't play` };
  }
  if (match.selection) return { icon: 'check-decagram', text: `${firstName} is selected` };
  if (match.isSheetPublished) return { icon: 'information', text: 'Not selected this time' };
  if (!availability) return { icon: 'information', text: 'Match details' };
  const text = joinDetails(`${firstName} can play`, availability.takesBus && 'On the bus');
  return { icon: 'check-circle', text };
}

function StatusLine({ match }: { match: NextMatch }) {
  const { icon, text } = describeStatus(match);
  return (
    <View className="flex-row items-center gap-2 px-1">
      <Icon name={icon} color="accent" />
      <Text variant="rowTitle" color="white" className="flex-1">
        {text}
      </Text>
      <Icon name="chevron-right" color="white" />
    </View>
  );
}

function LiveScore({ match, score }: { match: NextMatch; score: Score }) {
  const leaderName = score.goalsFor > score.goalsAgainst ? match.squadName : match.opponentName;
  return (
    <View className="flex-row items-center gap-3 rounded-chip bg-panel py-2.5 pl-4 pr-2">
      <Text variant="title" color="white">
        {`${score.goalsFor}–${score.goalsAgainst}`}
      </Text>
      <View className="flex-1">
        <Text variant="rowTitle" color="white">
          {score.goalsFor === score.goalsAgainst ? 'Scores level' : `${leaderName} in front`}
        </Text>
        <Text variant="caption" color="white">
          Follow the match
        </Text>
      </View>
      <Icon name="chevron-right" color="white" />
    </View>
  );
}

function ReplyButtons({ match: { matchId, childId, firstName } }: { match: NextMatch }) {
  const reply = useReplyMutation({ matchId, childId });
  const isOnline = useIsOnline();
  const toast = useToast();
  const getButtonProps = (isAvailable: boolean) => ({
    className: 'flex-auto',
    isLoading: reply.isPending && reply.variables.isAvailable === isAvailable,
    isDisabled: !isOnline,
    onPress: () => reply.mutate({ isAvailable }, { onError: toast.showError }),
  });

  return (
    <View className="gap-1.5">
      <View className="flex-row gap-2">
        <Button
          label="Can play"
          accessibilityLabel={`Can play: ${firstName}`}
          icon="check"
          {...getButtonProps(true)}
        />
        <Button
          label="Can't play"
          accessibilityLabel={`Can't play: ${firstName}`}
          variant="panel"
          {...getButtonProps(false)}
        />
      </View>
      {!isOnline && (
        <Text variant="caption" color="white" className="text-center">
          {"You're offline. Reconnect to reply."}
        </Text>
      )}
    </View>
  );
}

/** A child's live or next match. It asks for a reply until the parent has given one. */
export function NextMatchCard({ match }: { match: NextMatch }) {
  const navigation = useNavigation();
  const clock = useVenueClock();
  const isAwaitingReply = match.canReply && match.availability === null;

  return (
    <SummaryCard tone="water_polo" watermark="water-polo">
      <Pressable
        role="button"
        className="gap-3 active:opacity-70"
        onPress={() => navigation.navigate('MatchDetail', { matchId: match.matchId })}
      >
        <SummaryHeader
          icon="water-polo"
          title={`${match.firstName} v ${match.opponentName}`}
          subtitle={joinDetails(match.squadName, formatRound(match))}
          trailing={
            match.liveScore ? (
              <Pill tone="accent" icon="circle-medium" label="Live" />
            ) : (
              <Pill tone="accent" label={formatRelativeDay(match.startsAt, clock.getToday())} />
            )
          }
        />
        {match.liveScore ? (
          <LiveScore match={match} score={match.liveScore} />
        ) : (
          <>
            <StatisticPanel statistics={listStatistics(match)} />
            {!isAwaitingReply && <StatusLine match={match} />}
          </>
        )}
      </Pressable>
      {isAwaitingReply && <ReplyButtons match={match} />}
    </SummaryCard>
  );
}
