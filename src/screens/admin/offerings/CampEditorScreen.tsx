import { StackActions, useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { DateField, TimeField } from '../../../components/fields/DateField';
import { MoneyField } from '../../../components/fields/NumberField';
import { TextField } from '../../../components/fields/TextField';
import { useForm, type Draft } from '../../../components/fields/useForm';
import { FormScreen } from '../../../components/layout/FormScreen';
import { QueryGate } from '../../../components/layout/QueryGate';
import { SectionHeader } from '../../../components/SectionHeader';
import type { ScreenProps } from '../../../navigation/types';
import { useEditableCampQuery, useSaveCampMutation } from '../../../services/api/adminCamps';
import type { Schema } from '../../../services/api/types';
import { pickValues } from '../pickValues';
import { CoachField } from '../staff/CoachField';
import { useChainedFields } from '../useChainedFields';
import { CAPACITY_FIELD_NAMES, CapacityFields } from './CapacityFields';
import { ProgramField } from './ReferenceFields';
import { useEditorExit } from './useEditorExit';

/** `whatToBring` is edited as text, one item a line. */
type CampValues = Omit<Schema<'CampInput'>, 'whatToBring'> & { whatToBring: string };

const NEW_CAMP: Draft<CampValues> = {
  title: '',
  programId: null,
  coachId: null,
  startDate: null,
  endDate: null,
  startTime: null,
  endTime: null,
  priceCents: null,
  capacity: null,
  minAge: null,
  maxAge: null,
  details: '',
  whatToBring: '',
};

function toCampInput(values: CampValues): Schema<'CampInput'> {
  const whatToBring = values.whatToBring.split('\n').filter((line) => line.trim() !== '');
  return { ...values, whatToBring };
}

function CampForm({ camp }: { camp?: Schema<'AdminCampDetail'> }) {
  const navigation = useNavigation();
  const mutation = useSaveCampMutation(camp?.id);
  const { exitEditor, overlapDialog } = useEditorExit((campId) =>
    navigation.dispatch(StackActions.replace('AdminCamp', { campId })),
  );
  const form = useForm({
    initialValues: camp
      ? pickValues({ ...camp, whatToBring: camp.whatToBring.join('\n') }, NEW_CAMP)
      : NEW_CAMP,
    submit: (values: CampValues) => mutation.mutateAsync(toCampInput(values)),
    onSuccess: exitEditor,
  });
  const { values, getFieldProps } = form;
  const getNumberProps = useChainedFields(form, [...CAPACITY_FIELD_NAMES, 'priceCents']);
  const hasEnrolments = Boolean(camp?.heldCount);

  return (
    <FormScreen
      eyebrow="Camps"
      title={camp ? 'Edit camp' : 'New camp'}
      form={form}
      submitLabel="Save camp"
    >
      <TextField label="Title" placeholder="Such as Try diving" {...getFieldProps('title')} />
      <ProgramField {...getFieldProps('programId')} />
      <CoachField isOptional {...getFieldProps('coachId')} />

      <SectionHeader title="When" />
      <DateField
        label="First day"
        hint={hasEnrolments ? 'Families are told of new dates or times.' : undefined}
        {...getFieldProps('startDate')}
      />
      <DateField
        label="Last day"
        initialValue={values.startDate ?? undefined}
        {...getFieldProps('endDate')}
      />
      <View className="gap-gap regular:flex-row">
        <TimeField label="Starts" className="regular:flex-1" {...getFieldProps('startTime')} />
        <TimeField
          label="Ends"
          initialValue="15:00"
          className="regular:flex-1"
          {...getFieldProps('endTime')}
        />
      </View>

      <SectionHeader title="Spots and price" />
      <CapacityFields ageHint="Optional. Age on the first day." getFieldProps={getNumberProps} />
      <MoneyField
        label="Price"
        hint={hasEnrolments ? 'A new price applies to new bookings only.' : 'For the whole camp.'}
        {...getNumberProps('priceCents')}
      />

      <SectionHeader title="For families" />
      <TextField label="About the camp (optional)" multiline {...getFieldProps('details')} />
      <TextField
        label="What to bring (optional)"
        hint="One item a line."
        multiline
        {...getFieldProps('whatToBring')}
      />
      {overlapDialog}
    </FormScreen>
  );
}

function SavedCampForm({ campId }: { campId: string }) {
  return (
    <QueryGate query={useEditableCampQuery(campId)} eyebrow="Camps" title="Edit camp">
      {(camp) => <CampForm camp={camp} />}
    </QueryGate>
  );
}

export function CampEditorScreen({ route }: ScreenProps<'CampEditor'>) {
  const { campId } = route.params;
  return campId ? <SavedCampForm campId={campId} /> : <CampForm />;
}
