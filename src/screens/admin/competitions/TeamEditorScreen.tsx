import { useNavigation } from '@react-navigation/native';
import { RowGroup } from '../../../components/Card';
import { SwitchRow } from '../../../components/fields/SwitchRow';
import { TextField } from '../../../components/fields/TextField';
import { useForm } from '../../../components/fields/useForm';
import { FormScreen } from '../../../components/layout/FormScreen';
import { QueryGate } from '../../../components/layout/QueryGate';
import { useToast } from '../../../components/Toast';
import type { ScreenProps } from '../../../navigation/types';
import {
  useDeleteTeamMutation,
  useSaveTeamMutation,
  useTeamEditorQuery,
} from '../../../services/api/competitions';
import type { Schema } from '../../../services/api/types';
import { DeleteButton } from '../DeleteButton';
import { CoachField } from '../staff/CoachField';
import { TrainingClassesField } from './TrainingClassesField';

interface Values {
  name: string;
  isSchoolTeam: boolean;
  squadName: string;
  coachId: string;
  classIds: string[];
}

function buildTeamInput({
  name,
  isSchoolTeam,
  squadName,
  coachId,
  classIds,
}: Values): Schema<'TeamInput'> {
  return isSchoolTeam
    ? { name, isSchoolTeam, squadName, coachId, classIds }
    : { name, isSchoolTeam };
}

interface TeamFormProps {
  title: string;
  teamId?: string;
  competition: Schema<'CompetitionDetail'>;
}

function TeamForm({ title, teamId, competition }: TeamFormProps) {
  const navigation = useNavigation();
  const toast = useToast();
  const saveMutation = useSaveTeamMutation(competition.id, teamId);
  const deleteMutation = useDeleteTeamMutation();
  const team = competition.teams.find(({ id }) => id === teamId);
  const hasSchoolTeam = competition.teams.some(({ squadName }) => squadName !== null);
  const form = useForm<Values>({
    initialValues: {
      name: team?.name ?? '',
      isSchoolTeam: team ? team.squadName !== null : !hasSchoolTeam,
      squadName: team?.squadName ?? '',
      coachId: team?.coachId ?? null,
      classIds: team?.classIds ?? [],
    },
    submit: (values) => saveMutation.mutateAsync(buildTeamInput(values)),
    onSuccess() {
      toast.showSuccess('Team saved');
      navigation.goBack();
    },
  });

  return (
    <FormScreen form={form} eyebrow={competition.name} title={title} submitLabel="Save team">
      <TextField
        label="Name on the ladder"
        kind="name"
        hint="Spell it as the association's draw does."
        {...form.getFieldProps('name')}
      />
      <RowGroup>
        <SwitchRow
          title="Our school's team"
          subtitle="It has a coach, players and team sheets."
          {...form.getFieldProps('isSchoolTeam')}
        />
      </RowGroup>
      {form.values.isSchoolTeam && (
        <>
          <TextField
            label="Name in the app"
            kind="name"
            placeholder="15A Girls"
            {...form.getFieldProps('squadName')}
          />
          <CoachField {...form.getFieldProps('coachId')} />
          <TrainingClassesField
            competitionId={competition.id}
            {...form.getFieldProps('classIds')}
          />
        </>
      )}
      {teamId !== undefined && (
        <DeleteButton
          recordName="team"
          consequence="It comes off the ladder, with its player list and points adjustments."
          form={form}
          deleteRecord={() => deleteMutation.mutateAsync(teamId)}
        />
      )}
    </FormScreen>
  );
}

export function TeamEditorScreen({ route }: ScreenProps<'TeamEditor'>) {
  const { competitionId, teamId } = route.params;
  const query = useTeamEditorQuery(competitionId);
  const title = teamId ? 'Edit team' : 'New team';
  return (
    <QueryGate query={query} eyebrow="Water polo" title={title}>
      {(competition) => <TeamForm title={title} teamId={teamId} competition={competition} />}
    </QueryGate>
  );
}
