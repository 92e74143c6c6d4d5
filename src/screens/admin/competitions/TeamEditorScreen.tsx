import { useNavigation } from '@react-navigation/native';
import { Banner } from '../../../components/Banner';
import { RowGroup } from '../../../components/Card';
import { CheckRow } from '../../../components/fields/CheckRow';
import { Field } from '../../../components/fields/Field';
import { SelectField } from '../../../components/fields/Select';
import { SwitchRow } from '../../../components/fields/SwitchRow';
import { TextField } from '../../../components/fields/TextField';
import { useForm, type Form } from '../../../components/fields/useForm';
import { FormScreen } from '../../../components/layout/FormScreen';
import { QueryGate } from '../../../components/layout/QueryGate';
import { useToast } from '../../../components/Toast';
import { formatTime, formatWeekday } from '../../../domain/dates';
import type { ScreenProps } from '../../../navigation/types';
import {
  useDeleteTeamMutation,
  useSaveTeamMutation,
  useTeamEditorQuery,
} from '../../../services/api/competitions';
import type { Schema } from '../../../services/api/types';
import { DeleteButton } from './DeleteButton';

interface Values {
  name: string;
  isSchoolTeam: boolean;
  squadName: string;
  coachId: string;
  classIds: string[];
}

function toInput({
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

function SquadFields({ form, options }: { form: Form<Values>; options: Schema<'TeamOptions'> }) {
  const classIds = form.values.classIds ?? [];
  const toggleClass = (classId: string) =>
    form.setValue(
      'classIds',
      classIds.includes(classId) ? classIds.filter((id) => id !== classId) : [...classIds, classId],
    );

  return (
    <>
      <TextField
        label="Name in the app"
        kind="name"
        placeholder="15A Girls"
        {...form.getFieldProps('squadName')}
      />
      <SelectField
        label="Coach"
        options={options.coaches.map((coach) => ({ value: coach.id, label: coach.fullName }))}
        {...form.getFieldProps('coachId')}
      />
      <Field
        label="Training classes"
        hint="The coach picks players from these classes."
        errorMessage={form.getError('classIds') && 'Choose at least one training class.'}
      >
        {options.classes.length === 0 ? (
          <Banner
            tone="warning"
            message="There are no water polo classes this season. Add one in the Console first."
          />
        ) : (
          <RowGroup>
            {options.classes.map(({ id, name, termName, weekday, startTime }) => (
              <CheckRow
                key={id}
                label={name}
                description={`${termName} · ${formatWeekday(weekday)} ${formatTime(startTime)}`}
                isChecked={classIds.includes(id)}
                onPress={() => toggleClass(id)}
              />
            ))}
          </RowGroup>
        )}
      </Field>
    </>
  );
}

interface TeamFormProps {
  title: string;
  teamId?: string;
  competition: Schema<'CompetitionDetail'>;
  options: Schema<'TeamOptions'>;
}

function TeamForm({ title, teamId, competition, options }: TeamFormProps) {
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
    submit: (values) => saveMutation.mutateAsync(toInput(values)),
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
        hint="Spell it as the association’s draw does."
        {...form.getFieldProps('name')}
      />
      <RowGroup>
        <SwitchRow
          title="Our school’s team"
          subtitle="It has a coach, players and team sheets."
          {...form.getFieldProps('isSchoolTeam')}
        />
      </RowGroup>
      {form.values.isSchoolTeam && <SquadFields form={form} options={options} />}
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
      {(data) => <TeamForm title={title} teamId={teamId} {...data} />}
    </QueryGate>
  );
}
