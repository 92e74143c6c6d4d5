import { StackActions, useNavigation } from '@react-navigation/native';
import { Banner } from '../../../components/Banner';
import { DateField } from '../../../components/fields/DateField';
import { TextField } from '../../../components/fields/TextField';
import { useForm, type Draft } from '../../../components/fields/useForm';
import { FormScreen } from '../../../components/layout/FormScreen';
import { QueryGate } from '../../../components/layout/QueryGate';
import { SectionHeader } from '../../../components/SectionHeader';
import { useToast } from '../../../components/Toast';
import type { ScreenProps } from '../../../navigation/types';
import { useEditableTermQuery, useSaveTermMutation } from '../../../services/api/adminTerms';
import type { Schema } from '../../../services/api/types';
import { pickValues } from '../pickValues';
import { ClosureDatesField } from './ClosureDatesField';
import { describeTermUpdate } from './termText';

const NEW_TERM: Draft<Schema<'TermInput'>> = {
  name: '',
  startDate: null,
  endDate: null,
  closureDates: [],
};

function TermForm({ term }: { term?: Schema<'AdminTerm'> }) {
  const navigation = useNavigation();
  const toast = useToast();
  const mutation = useSaveTermMutation(term?.id);
  const form = useForm({
    initialValues: term ? pickValues(term, NEW_TERM) : NEW_TERM,
    submit: (values: Schema<'TermInput'>) => mutation.mutateAsync(values),
    onSuccess(result) {
      if ('addedSessionCount' in result) {
        toast.showSuccess(describeTermUpdate(result));
        navigation.goBack();
      } else {
        navigation.dispatch(StackActions.replace('AdminTerm', { termId: result.id }));
      }
    },
  });

  return (
    <FormScreen
      eyebrow="Terms"
      title={term ? 'Edit term' : 'New term'}
      form={form}
      submitLabel="Save term"
    >
      <TextField label="Name" placeholder="Such as Term 1, 2027" {...form.getFieldProps('name')} />
      <DateField label="First day" {...form.getFieldProps('startDate')} />
      <DateField
        label="Last day"
        initialValue={form.values.startDate ?? undefined}
        {...form.getFieldProps('endDate')}
      />
      <SectionHeader title="Closed days" />
      <ClosureDatesField
        termStartDate={form.values.startDate}
        {...form.getFieldProps('closureDates')}
      />
      {term && term.classCount > 0 && (
        <Banner message="New dates change every class in this term, and families are told. Invoices not yet charged are repriced; charged ones stay as they are." />
      )}
    </FormScreen>
  );
}

function SavedTermForm({ termId }: { termId: string }) {
  return (
    <QueryGate query={useEditableTermQuery(termId)} eyebrow="Terms" title="Edit term">
      {(term) => <TermForm term={term} />}
    </QueryGate>
  );
}

export function TermEditorScreen({ route }: ScreenProps<'TermEditor'>) {
  const { termId } = route.params;
  return termId ? <SavedTermForm termId={termId} /> : <TermForm />;
}
