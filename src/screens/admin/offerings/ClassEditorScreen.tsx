import { StackActions, useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { TimeField } from '../../../components/fields/DateField';
import { MoneyField, NumberField } from '../../../components/fields/NumberField';
import { SelectField } from '../../../components/fields/Select';
import { TextField } from '../../../components/fields/TextField';
import { useForm, type Draft } from '../../../components/fields/useForm';
import { FormScreen } from '../../../components/layout/FormScreen';
import { QueryGate } from '../../../components/layout/QueryGate';
import { SectionHeader } from '../../../components/SectionHeader';
import { formatWeekday } from '../../../domain/dates';
import type { ScreenProps } from '../../../navigation/types';
import { useEditableClassQuery, useSaveClassMutation } from '../../../services/api/adminClasses';
import type { Schema } from '../../../services/api/types';
import { pickValues } from '../pickValues';
import { CoachField } from '../staff/CoachField';
import { useChainedFields } from '../useChainedFields';
import { CAPACITY_FIELD_NAMES, CapacityFields } from './CapacityFields';
import { LevelField, ProgramField, TermField } from './ReferenceFields';
import { SessionPreview } from './SessionPreview';
import { useEditorExit } from './useEditorExit';

const WEEKDAY_OPTIONS = [1, 2, 3, 4, 5, 6, 7].map((value) => ({
  value,
  label: formatWeekday(value),
}));

const NEW_CLASS: Draft<Schema<'ClassInput'>> = {
  name: '',
  programId: null,
  levelId: null,
  termId: null,
  coachId: null,
  weekday: null,
  startTime: null,
  durationMin: null,
  capacity: null,
  pricePerSessionCents: null,
  minAge: null,
  maxAge: null,
};

interface ClassFormProps {
  savedClass?: Schema<'AdminClassDetail'>;
  /** Preselects the term of a new class. */
  termId?: string;
}

function ClassForm({ savedClass, termId }: ClassFormProps) {
  const navigation = useNavigation();
  const mutation = useSaveClassMutation(savedClass?.id);
  const { exitEditor, overlapDialog } = useEditorExit((classId) =>
    navigation.dispatch(StackActions.replace('AdminClass', { classId })),
  );
  const form = useForm({
    initialValues: savedClass
      ? pickValues(savedClass, NEW_CLASS)
      : { ...NEW_CLASS, termId: termId ?? null },
    submit: (values: Schema<'ClassInput'>) => mutation.mutateAsync(values),
    onSuccess: exitEditor,
  });
  const { values, getFieldProps } = form;
  const getNumberProps = useChainedFields(form, [
    'durationMin',
    ...CAPACITY_FIELD_NAMES,
    'pricePerSessionCents',
  ]);
  const hasEnrolments = Boolean(savedClass?.heldCount);

  function changeProgram(programId: string | null) {
    if (programId !== values.programId) form.setValue('levelId', null);
    form.setValue('programId', programId);
  }

  return (
    <FormScreen
      eyebrow="Classes"
      title={savedClass ? 'Edit class' : 'New class'}
      form={form}
      submitLabel="Save class"
    >
      <TextField label="Name" placeholder="Such as Dolphins" {...getFieldProps('name')} />
      <ProgramField {...getFieldProps('programId')} onChange={changeProgram} />
      {values.programId !== null && (
        <LevelField programId={values.programId} {...getFieldProps('levelId')} />
      )}
      <CoachField {...getFieldProps('coachId')} />

      <SectionHeader title="When" />
      <TermField {...getFieldProps('termId')} />
      <SelectField
        label="Day"
        hint={hasEnrolments ? 'Families are told of a new day or time.' : undefined}
        options={WEEKDAY_OPTIONS}
        {...getFieldProps('weekday')}
      />
      <View className="flex-row gap-3">
        <TimeField
          label="Starts"
          initialValue="16:00"
          className="flex-[3]"
          {...getFieldProps('startTime')}
        />
        <NumberField label="Minutes" className="flex-[2]" {...getNumberProps('durationMin')} />
      </View>

      <SectionHeader title="Spots and price" />
      <CapacityFields ageHint="Age on the first day of term." getFieldProps={getNumberProps} />
      <MoneyField
        label="Price a session"
        hint={hasEnrolments ? 'A new price applies to new enrolments only.' : undefined}
        {...getNumberProps('pricePerSessionCents')}
      />
      <SessionPreview
        termId={values.termId}
        weekday={values.weekday}
        classId={savedClass?.id}
        pricePerSessionCents={values.pricePerSessionCents}
      />
      {overlapDialog}
    </FormScreen>
  );
}

function SavedClassForm({ classId }: { classId: string }) {
  return (
    <QueryGate query={useEditableClassQuery(classId)} eyebrow="Classes" title="Edit class">
      {(savedClass) => <ClassForm savedClass={savedClass} />}
    </QueryGate>
  );
}

export function ClassEditorScreen({ route }: ScreenProps<'ClassEditor'>) {
  const { classId, termId } = route.params;
  return classId ? <SavedClassForm classId={classId} /> : <ClassForm termId={termId} />;
}
