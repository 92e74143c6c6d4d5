import { StackActions, useNavigation } from '@react-navigation/native';
import { RowGroup } from '../../../components/Card';
import { SelectField, type Option } from '../../../components/fields/Select';
import { SwitchRow } from '../../../components/fields/SwitchRow';
import { TextField } from '../../../components/fields/TextField';
import { useForm, type Draft } from '../../../components/fields/useForm';
import { FormScreen } from '../../../components/layout/FormScreen';
import { QueryGate } from '../../../components/layout/QueryGate';
import { useToast } from '../../../components/Toast';
import { DISCIPLINE_NAMES } from '../../../domain/text';
import type { ScreenProps } from '../../../navigation/types';
import {
  useEditableProgramQuery,
  useSaveProgramMutation,
} from '../../../services/api/adminPrograms';
import type { Schema } from '../../../services/api/types';
import { pickValues } from '../pickValues';
import { STREAM_NAMES } from './programs';

const NEW_PROGRAM: Draft<Schema<'ProgramInput'>> = {
  name: '',
  discipline: null,
  stream: null,
  description: '',
  isTaxable: true,
};

function listOptions<Value extends string>(labels: Record<Value, string>): Option<Value>[] {
  return (Object.keys(labels) as Value[]).map((value) => ({ value, label: labels[value] }));
}

function ProgramForm({ program }: { program?: Schema<'AdminProgram'> }) {
  const navigation = useNavigation();
  const toast = useToast();
  const mutation = useSaveProgramMutation(program?.id);
  const form = useForm({
    initialValues: program ? pickValues(program, NEW_PROGRAM) : NEW_PROGRAM,
    submit: (values: Schema<'ProgramInput'>) => mutation.mutateAsync(values),
    onSuccess({ id }) {
      toast.showSuccess('Program saved');
      if (program) navigation.goBack();
      else navigation.dispatch(StackActions.replace('AdminProgram', { programId: id }));
    },
  });

  return (
    <FormScreen
      eyebrow="Programs"
      title={program ? 'Edit program' : 'New program'}
      form={form}
      submitLabel="Save program"
    >
      <TextField label="Name" placeholder="Such as Learn to swim" {...form.getFieldProps('name')} />
      <SelectField
        label="Sport"
        options={listOptions(DISCIPLINE_NAMES)}
        {...form.getFieldProps('discipline')}
      />
      <SelectField
        label="Stream"
        options={listOptions(STREAM_NAMES)}
        {...form.getFieldProps('stream')}
      />
      <TextField
        label="Description (optional)"
        hint="Parents read this on each class."
        multiline
        {...form.getFieldProps('description')}
      />
      <RowGroup>
        <SwitchRow
          title="Prices include GST"
          subtitle="Learn-to-swim is usually GST-free. Squads are not."
          {...form.getFieldProps('isTaxable')}
        />
      </RowGroup>
    </FormScreen>
  );
}

function SavedProgramForm({ programId }: { programId: string }) {
  return (
    <QueryGate query={useEditableProgramQuery(programId)} eyebrow="Programs" title="Edit program">
      {(program) => <ProgramForm program={program} />}
    </QueryGate>
  );
}

export function ProgramEditorScreen({ route }: ScreenProps<'ProgramEditor'>) {
  const { programId } = route.params;
  return programId ? <SavedProgramForm programId={programId} /> : <ProgramForm />;
}
