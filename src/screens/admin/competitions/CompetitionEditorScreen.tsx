import { StackActions, useNavigation } from '@react-navigation/native';
import { RowGroup } from '../../../components/Card';
import { DateField } from '../../../components/fields/DateField';
import { NumberField } from '../../../components/fields/NumberField';
import { SwitchRow } from '../../../components/fields/SwitchRow';
import { TextField } from '../../../components/fields/TextField';
import { useForm, type Draft } from '../../../components/fields/useForm';
import { FormScreen } from '../../../components/layout/FormScreen';
import { QueryGate } from '../../../components/layout/QueryGate';
import { useToast } from '../../../components/Toast';
import type { ScreenProps } from '../../../navigation/types';
import {
  useCompetitionEditorQuery,
  useSaveCompetitionMutation,
} from '../../../services/api/competitions';
import type { Schema } from '../../../services/api/types';
import { RuleFields } from './RuleFields';

type Values = Schema<'CompetitionInput'>;

interface CompetitionFormProps {
  title: string;
  presets: Schema<'RulePreset'>[];
  competition: Schema<'CompetitionDetail'> | null;
}

const NEW_COMPETITION = {
  name: '',
  startDate: null,
  endDate: null,
  ageCutoffDate: null,
  maxAge: null,
  finalistCount: 4,
  isArchived: false,
};

function getInitialValues({ presets, competition }: CompetitionFormProps) {
  if (!competition) return { ...NEW_COMPETITION, ...presets[0]?.rules } as Draft<Values>;
  const { id, teams, matches, missingResultMatchIds, standings, ...values } = competition;
  return values as Draft<Values>;
}

function CompetitionForm(props: CompetitionFormProps) {
  const { title, presets, competition } = props;
  const navigation = useNavigation();
  const toast = useToast();
  const mutation = useSaveCompetitionMutation(competition?.id);
  const form = useForm<Values, string>({
    initialValues: getInitialValues(props),
    submit: mutation.mutateAsync,
    onSuccess(competitionId) {
      toast.showSuccess('Competition saved');
      if (competition) navigation.goBack();
      else navigation.dispatch(StackActions.replace('Competition', { competitionId }));
    },
  });

  return (
    <FormScreen form={form} eyebrow="Water polo" title={title} submitLabel="Save competition">
      <TextField
        label="Name"
        kind="name"
        placeholder="Schools Cup"
        {...form.getFieldProps('name')}
      />
      <DateField label="Season starts" {...form.getFieldProps('startDate')} />
      <DateField
        label="Season ends"
        initialValue={form.values.startDate ?? undefined}
        {...form.getFieldProps('endDate')}
      />
      <NumberField label="Maximum age" {...form.getFieldProps('maxAge')} />
      <DateField
        label="Age cut-off date"
        hint="A player's age on this date decides who can be selected."
        {...form.getFieldProps('ageCutoffDate')}
      />
      <RuleFields form={form} presets={presets} />
      {competition && (
        <RowGroup>
          <SwitchRow
            title="Archived"
            subtitle="Takes its teams out of coaches' and families' team lists."
            {...form.getFieldProps('isArchived')}
          />
        </RowGroup>
      )}
    </FormScreen>
  );
}

export function CompetitionEditorScreen({ route }: ScreenProps<'CompetitionEditor'>) {
  const competitionId = route.params?.competitionId;
  const query = useCompetitionEditorQuery(competitionId);
  const title = competitionId ? 'Edit competition' : 'New competition';
  return (
    <QueryGate query={query} eyebrow="Water polo" title={title}>
      {(data) => <CompetitionForm title={title} {...data} />}
    </QueryGate>
  );
}
