import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { RowGroup } from '../../../components/Card';
import { NumberField } from '../../../components/fields/NumberField';
import { SelectField, type Option } from '../../../components/fields/Select';
import { TextField } from '../../../components/fields/TextField';
import { useForm } from '../../../components/fields/useForm';
import { FormScreen } from '../../../components/layout/FormScreen';
import { QueryGate } from '../../../components/layout/QueryGate';
import { Row } from '../../../components/Row';
import { SectionHeader } from '../../../components/SectionHeader';
import { SummaryCard } from '../../../components/SummaryCard';
import { Text } from '../../../components/Text';
import { useToast } from '../../../components/Toast';
import { formatDateTime } from '../../../domain/dates';
import { formatRound } from '../../../domain/matchLabels';
import { MATCH_SIDES } from '../../../domain/matchState';
import { getTeamName, type ScoringLog } from '../../../domain/scoringLog';
import { joinDetails } from '../../../domain/text';
import type { ScreenProps } from '../../../navigation/types';
import { useEnterResultMutation, useScoringQuery } from '../../../services/api/scoring';
import type { Schema } from '../../../services/api/types';
import { Scoreline } from '../../common/match/Scoreline';

type ResultInput = Schema<'MatchResultInput'>;

function getInitialValues({ match }: ScoringLog): ResultInput {
  const findSide = (teamId: string | null) =>
    MATCH_SIDES.find((side) => match[`${side}Team`]?.id === teamId) ?? null;
  const forfeitingSide = findSide(match.forfeitTeamId);
  return {
    outcome: forfeitingSide ? `${forfeitingSide}_forfeit` : 'played',
    homeGoals: match.homeGoals,
    awayGoals: match.awayGoals,
    shootoutWinner: findSide(match.shootoutWinnerId),
    reason: '',
  };
}

function listOutcomeOptions(log: ScoringLog): Option<ResultInput['outcome']>[] {
  const options: Option<ResultInput['outcome']>[] = [
    { value: 'played', label: 'The match was played' },
    { value: 'home_forfeit', label: `${getTeamName(log, 'home')} forfeited` },
    { value: 'away_forfeit', label: `${getTeamName(log, 'away')} forfeited` },
  ];
  return log.isLocked ? [...options, { value: 'unplayed', label: 'Not played yet' }] : options;
}

function ResultForm({ log }: { log: ScoringLog }) {
  const navigation = useNavigation();
  const toast = useToast();
  const { match, rules, isLocked, corrections } = log;
  const form = useForm<ResultInput>({
    initialValues: getInitialValues(log),
    submit: useEnterResultMutation(match.id).mutateAsync,
    onSuccess() {
      toast.showSuccess('Result saved');
      navigation.goBack();
    },
  });
  const { outcome, homeGoals, awayGoals } = form.values;
  const isPlayed = outcome === 'played';
  const formatGoals = (goalCount: number | null) =>
    isPlayed && Number.isInteger(goalCount) ? String(goalCount) : '–';
  const hasGoalError = MATCH_SIDES.some((side) => form.getError(`${side}Goals`));

  return (
    <FormScreen
      eyebrow={match.competitionName}
      title={isLocked ? 'Correct the result' : 'Enter the result'}
      form={form}
      submitLabel="Save result"
    >
      <SummaryCard tone="water_polo" watermark="water-polo" className="gap-2 p-3">
        <Scoreline
          log={log}
          score={{ home: formatGoals(homeGoals), away: formatGoals(awayGoals) }}
        />
        <Text variant="caption" color="white" className="text-center">
          {joinDetails(formatRound(match), formatDateTime(match.startsAt))}
        </Text>
      </SummaryCard>
      <SelectField
        label="Outcome"
        options={listOutcomeOptions(log)}
        {...form.getFieldProps('outcome')}
      />
      {isPlayed && (
        // A long team name wraps above its input, and an error appears below it.
        <View className={`flex-row gap-3 ${hasGoalError ? 'items-start' : 'items-end'}`}>
          {MATCH_SIDES.map((side) => (
            <NumberField
              key={side}
              label={`${getTeamName(log, side)} goals`}
              className="flex-1"
              {...form.getFieldProps(`${side}Goals`)}
            />
          ))}
        </View>
      )}
      {isPlayed && rules.isShootoutRequired && homeGoals !== null && homeGoals === awayGoals && (
        <SelectField
          label="Shoot-out winner"
          options={MATCH_SIDES.map((side) => ({ value: side, label: getTeamName(log, side) }))}
          {...form.getFieldProps('shootoutWinner')}
        />
      )}
      {isLocked && (
        <TextField
          label="Reason for the correction"
          hint="Recorded with your name. Families get the new result, not the reason."
          multiline
          {...form.getFieldProps('reason')}
        />
      )}
      {corrections.length > 0 && (
        <>
          <SectionHeader title="Earlier corrections" />
          <RowGroup>
            {corrections.map(({ summary, reason, actorName, createdAt }, index) => (
              <Row
                key={index}
                title={summary}
                subtitle={joinDetails(reason, actorName, formatDateTime(createdAt))}
              />
            ))}
          </RowGroup>
        </>
      )}
    </FormScreen>
  );
}

export function ResultEntryScreen({ route }: ScreenProps<'ResultEntry'>) {
  const query = useScoringQuery(route.params.matchId);
  return (
    <QueryGate title="Result" query={query}>
      {(log) => (
        // A result that arrives after the cached one restarts the form from its values.
        <ResultForm key={log.isLocked ? JSON.stringify(log.score) : 'open'} log={log} />
      )}
    </QueryGate>
  );
}
