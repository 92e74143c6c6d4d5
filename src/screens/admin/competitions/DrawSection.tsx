import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { View } from 'react-native';
import { Button } from '../../../components/Button';
import { RowGroup } from '../../../components/Card';
import { EmptyState } from '../../../components/EmptyState';
import { FilterSelect } from '../../../components/fields/Select';
import { IconButton } from '../../../components/IconButton';
import { OnlineButton } from '../../../components/OnlineButton';
import { formatDate } from '../../../domain/dates';
import { formatRound } from '../../../domain/matchLabels';
import type { Schema } from '../../../services/api/types';
import { DrawMatchRow } from './DrawMatchRow';
import { MatchActionsSheet } from './MatchActionsSheet';

type Competition = Schema<'CompetitionDetail'>;
type Match = Schema<'MatchSummary'>;

/** The first round with a match still to finish, or else the last one. */
function findCurrentRoundName(matches: Match[]): string | undefined {
  const match =
    matches.find(({ status }) => status === 'scheduled' || status === 'live') ?? matches.at(-1);
  return match && formatRound(match);
}

interface RoundPickerProps {
  matches: Match[];
  roundName: string;
  onChange(roundName: string): void;
}

function RoundPicker({ matches, roundName, onChange }: RoundPickerProps) {
  const firstMatches = matches.filter(
    (match) => match === matches.find((other) => formatRound(other) === formatRound(match)),
  );
  const options = firstMatches.map((match) => ({
    value: formatRound(match),
    label: formatRound(match),
    description: formatDate(match.startsAt, 'long'),
  }));
  const index = options.findIndex((option) => option.value === roundName);
  const [previous, next] = [options[index - 1], options[index + 1]];
  return (
    <View className="flex-row items-center justify-between">
      <IconButton
        icon="chevron-left"
        label="Previous round"
        isDisabled={!previous}
        onPress={() => previous && onChange(previous.value)}
      />
      <FilterSelect label="Round" options={options} value={roundName} onChange={onChange} />
      <IconButton
        icon="chevron-right"
        label="Next round"
        isDisabled={!next}
        onPress={() => next && onChange(next.value)}
      />
    </View>
  );
}

function EmptyDraw({ competition }: { competition: Competition }) {
  const navigation = useNavigation();
  const params = { competitionId: competition.id };
  const hasSchoolTeam = competition.teams.some((team) => team.squadName !== null);
  return (
    <EmptyState
      icon="calendar-import"
      title="No matches yet"
      message={
        hasSchoolTeam
          ? "Import the association's spreadsheet, or add the matches one at a time."
          : "Start with the school's team. Importing the draw then adds the other schools."
      }
    >
      {hasSchoolTeam ? (
        <>
          <OnlineButton
            label="Import draw"
            onPress={() => navigation.navigate('DrawImport', params)}
          />
          <Button
            label="Add match"
            variant="secondary"
            onPress={() => navigation.navigate('MatchEditor', params)}
          />
        </>
      ) : (
        <OnlineButton
          label="Add our team"
          onPress={() => navigation.navigate('TeamEditor', params)}
        />
      )}
    </EmptyState>
  );
}

/** One round of the draw at a time. */
export function DrawSection({ competition }: { competition: Competition }) {
  const navigation = useNavigation();
  const { id: competitionId, matches, missingResultMatchIds } = competition;
  const [chosenRoundName, setChosenRoundName] = useState(() => findCurrentRoundName(matches));
  const [selectedMatch, setSelectedMatch] = useState<Match | null>(null);

  const isChosenRoundListed = matches.some((match) => formatRound(match) === chosenRoundName);
  const roundName = isChosenRoundListed ? chosenRoundName : findCurrentRoundName(matches);
  if (!roundName) return <EmptyDraw competition={competition} />;

  const roundMatches = matches.filter((match) => formatRound(match) === roundName);
  return (
    <>
      <RoundPicker matches={matches} roundName={roundName} onChange={setChosenRoundName} />
      <RowGroup>
        {roundMatches.map((match) => (
          <DrawMatchRow
            key={match.id}
            match={match}
            isResultDue={missingResultMatchIds.includes(match.id)}
            onPress={() => setSelectedMatch(match)}
          />
        ))}
      </RowGroup>
      <View className="flex-row gap-2.5">
        <Button
          label="Add match"
          variant="secondary"
          className="flex-1"
          onPress={() =>
            navigation.navigate('MatchEditor', { competitionId, round: roundMatches[0]?.round })
          }
        />
        <Button
          label="Import draw"
          className="flex-1"
          onPress={() => navigation.navigate('DrawImport', { competitionId })}
        />
      </View>
      {selectedMatch && (
        <MatchActionsSheet match={selectedMatch} onClose={() => setSelectedMatch(null)} />
      )}
    </>
  );
}
