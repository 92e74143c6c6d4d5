import { DateField } from '../../../components/fields/DateField';
import { SelectField, type Option } from '../../../components/fields/Select';
import { TextField } from '../../../components/fields/TextField';
import { useFocusChain } from '../../../components/fields/useFocusChain';
import type { Draft, Form } from '../../../components/fields/useForm';
import { addDays } from '../../../domain/dates';
import type { Schema } from '../../../services/api/types';
import { useVenueClock } from '../../../services/api/useVenueClock';

export const NEW_CHILD_VALUES: Draft<Schema<'ChildInput'>> = {
  firstName: '',
  lastName: '',
  dob: null,
  swimmingAbility: null,
  medicalNotes: '',
};

const ABILITY_OPTIONS: Option<Schema<'SwimmingAbility'>>[] = [
  { value: 'none', label: 'Not swimming yet', description: 'New to the water' },
  { value: 'beginner', label: 'Beginner', description: 'Floats and swims a few metres' },
  { value: 'intermediate', label: 'Intermediate', description: 'Swims 25 metres without help' },
  { value: 'advanced', label: 'Advanced', description: 'Swims laps in several strokes' },
];

/** The picker opens about ten years back, the middle of the age range. */
const TYPICAL_AGE_DAYS = 3652;

export function ChildFields({ form }: { form: Form<Schema<'ChildInput'>> }) {
  const today = useVenueClock().getToday();
  const getFocusProps = useFocusChain(['firstName', 'lastName']);

  return (
    <>
      <TextField
        label="First name"
        kind="name"
        autoComplete="off"
        {...form.getFieldProps('firstName')}
        {...getFocusProps('firstName')}
      />
      <TextField
        label="Last name"
        kind="name"
        autoComplete="family-name"
        {...form.getFieldProps('lastName')}
        {...getFocusProps('lastName')}
      />
      <DateField
        label="Date of birth"
        initialValue={addDays(today, -TYPICAL_AGE_DAYS)}
        maxDate={today}
        {...form.getFieldProps('dob')}
      />
      <SelectField
        label="Swimming ability"
        options={ABILITY_OPTIONS}
        {...form.getFieldProps('swimmingAbility')}
      />
      <TextField
        label="Medical notes (optional)"
        multiline
        placeholder="Asthma, allergies, medication"
        hint="Their coach sees these only during the term or camp."
        {...form.getFieldProps('medicalNotes')}
      />
    </>
  );
}
