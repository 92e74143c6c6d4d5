import { useNavigation } from '@react-navigation/native';
import { Banner } from '../../../components/Banner';
import { requestConfirmation } from '../../../components/confirm';
import { useForm, type Draft } from '../../../components/fields/useForm';
import { FormScreen } from '../../../components/layout/FormScreen';
import { QueryGate } from '../../../components/layout/QueryGate';
import { useToast } from '../../../components/Toast';
import { getDatePart, getTimePart } from '../../../domain/dates';
import type { ScreenProps } from '../../../navigation/types';
import {
  useDeleteMatchMutation,
  useMatchEditorQuery,
  useSaveMatchMutation,
} from '../../../services/api/competitions';
import type { Schema } from '../../../services/api/types';
import { DeleteButton } from '../DeleteButton';
import { PairingFields, ScheduleFields } from './MatchFields';

type Values = Schema<'MatchInput'>;
type Match = Schema<'MatchSummary'>;

const NEW_MATCH: Draft<Values> = {
  round: 1,
  stage: 'regular',
  status: 'scheduled',
  homeTeamId: null,
  awayTeamId: null,
  venueId: null,
  date: null,
  startTime: null,
  arrivalTime: null,
  busTime: null,
  notes: '',
};

function getInitialValues(match: Match): Values {
  const { round, stage, status, notes, startsAt, arrivesAt, busDepartsAt } = match;
  return {
    round,
    stage,
    status,
    homeTeamId: match.homeTeam.id,
    awayTeamId: match.awayTeam?.id ?? null,
    venueId: match.venue?.id ?? null,
    date: getDatePart(startsAt),
    startTime: status === 'bye' ? null : getTimePart(startsAt),
    arrivalTime: arrivesAt && getTimePart(arrivesAt),
    busTime: busDepartsAt && getTimePart(busDepartsAt),
    notes,
  };
}

interface MatchFormProps {
  title: string;
  params: ScreenProps<'MatchEditor'>['route']['params'];
  competition: Schema<'CompetitionDetail'>;
  venues: Schema<'CompetitionVenue'>[];
}

function MatchForm({ title, params: { matchId, round = 1 }, competition, venues }: MatchFormProps) {
  const navigation = useNavigation();
  const toast = useToast();
  const saveMutation = useSaveMatchMutation(competition.id, matchId);
  const deleteMutation = useDeleteMatchMutation();
  const match = competition.matches.find(({ id }) => id === matchId);
  const form = useForm<Values>({
    initialValues: match ? getInitialValues(match) : { ...NEW_MATCH, round },
    submit: saveMutation.mutateAsync,
    onSuccess() {
      toast.showSuccess('Match saved');
      navigation.goBack();
    },
  });

  const hasStarted = match !== undefined && match.homeGoals !== null;
  const squadName = match?.homeTeam.squadName ?? match?.awayTeam?.squadName;

  async function confirmAndSubmit() {
    const isCancelling = form.values.status === 'cancelled' && match?.status !== 'cancelled';
    const isConfirmed =
      !isCancelling ||
      (await requestConfirmation({
        title: 'Cancel this match?',
        message: 'Neither team gets points for it.',
        confirmLabel: 'Cancel match',
        cancelLabel: 'Not yet',
        isDestructive: true,
      }));
    if (isConfirmed) form.submit();
  }

  return (
    <FormScreen
      form={{ ...form, submit: () => void confirmAndSubmit() }}
      eyebrow={competition.name}
      title={title}
      submitLabel="Save match"
    >
      {hasStarted ? (
        <Banner
          icon="lock-outline"
          title={`${match.homeTeam.name} ${match.homeGoals}–${match.awayGoals} ${match.awayTeam?.name}`}
          message="This match has a score, so its teams and stage are fixed."
        />
      ) : (
        <>
          {squadName ? (
            <Banner
              icon="bell-outline"
              message={`${squadName} families are told what changes in a coming match.`}
            />
          ) : null}
          <PairingFields form={form} competition={competition} />
        </>
      )}
      <ScheduleFields form={form} competition={competition} venues={venues} />
      {match && !(hasStarted && squadName) && (
        <DeleteButton
          recordName="match"
          consequence={
            squadName
              ? "Its replies and team sheet go too. If it is still to come, families are told it's cancelled."
              : 'It comes out of the draw and the ladder.'
          }
          form={form}
          deleteRecord={() => deleteMutation.mutateAsync(match.id)}
        />
      )}
    </FormScreen>
  );
}

export function MatchEditorScreen({ route: { params } }: ScreenProps<'MatchEditor'>) {
  const query = useMatchEditorQuery(params.competitionId);
  const title = params.matchId ? 'Edit match' : 'New match';
  return (
    <QueryGate query={query} eyebrow="Water polo" title={title}>
      {(data) => <MatchForm title={title} params={params} {...data} />}
    </QueryGate>
  );
}
