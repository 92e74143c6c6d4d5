import { DateField, TimeField } from '../../../components/fields/DateField';
import { NumberField } from '../../../components/fields/NumberField';
import { SelectField } from '../../../components/fields/Select';
import { TextField } from '../../../components/fields/TextField';
import type { Form } from '../../../components/fields/useForm';
import { SectionHeader } from '../../../components/SectionHeader';
import { addMinutes } from '../../../domain/dates';
import type { Schema } from '../../../services/api/types';

const SUGGESTED_ARRIVAL_LEAD_MIN = 30;
const SUGGESTED_BUS_LEAD_MIN = 75;

const STATUS_OPTIONS = [
  { value: 'scheduled', label: 'Scheduled' },
  { value: 'postponed', label: 'Postponed', description: 'A new date is still to come' },
  { value: 'cancelled', label: 'Cancelled', description: 'No result and no points' },
  { value: 'bye', label: 'Bye', description: 'One team has no match this round' },
] as const;

const STAGE_OPTIONS = [
  { value: 'regular', label: 'Regular season' },
  { value: 'semi_final', label: 'Semi-final' },
  { value: 'final', label: 'Final' },
] as const;

interface MatchFieldsProps {
  form: Form<Schema<'MatchInput'>>;
  competition: Schema<'CompetitionDetail'>;
}

/** The fields that a result fixes. */
export function PairingFields({ form, competition }: MatchFieldsProps) {
  const teamOptions = competition.teams.map(({ id, name, squadName }) => ({
    value: id,
    label: name,
    description: squadName ?? undefined,
  }));
  const teamProps = { options: teamOptions, emptyMessage: 'Add teams to the competition first.' };
  const isBye = form.values.status === 'bye';
  return (
    <>
      <SelectField<Schema<'MatchStatus'>>
        label="Status"
        options={STATUS_OPTIONS}
        {...form.getFieldProps('status')}
      />
      <SelectField
        label={isBye ? 'Team' : 'Home team (white caps)'}
        {...teamProps}
        {...form.getFieldProps('homeTeamId')}
      />
      {!isBye && (
        <SelectField
          label="Away team (blue caps)"
          {...teamProps}
          {...form.getFieldProps('awayTeamId')}
        />
      )}
      <SelectField label="Stage" options={STAGE_OPTIONS} {...form.getFieldProps('stage')} />
    </>
  );
}

export function ScheduleFields({
  form,
  competition,
  venues,
}: MatchFieldsProps & { venues: Schema<'CompetitionVenue'>[] }) {
  const { values, getFieldProps, setValue } = form;
  const venueOptions = venues
    .filter((venue) => !venue.isArchived || venue.id === values.venueId)
    .map(({ id, name, address }) => ({ value: id, label: name, description: address }));
  const isSchoolMatch = competition.teams.some(
    ({ id, squadName }) =>
      squadName !== null && [values.homeTeamId, values.awayTeamId].includes(id),
  );
  const suggestTime = (leadMin: number) =>
    values.startTime ? addMinutes(values.startTime, -leadMin) : undefined;

  return (
    <>
      <SectionHeader title="When and where" />
      <NumberField label="Round" {...getFieldProps('round')} />
      <DateField label="Date" {...getFieldProps('date')} />
      {values.status !== 'bye' && (
        <>
          <TimeField label="Start" {...getFieldProps('startTime')} />
          <SelectField<string | null>
            label="Venue"
            options={[{ value: null, label: 'To be confirmed' }, ...venueOptions]}
            {...getFieldProps('venueId')}
          />
        </>
      )}
      {values.status !== 'bye' &&
        (isSchoolMatch || values.arrivalTime !== null || values.busTime !== null) && (
          <>
            <SectionHeader title="For families" />
            <TimeField
              label="Arrive by (optional)"
              initialValue={suggestTime(SUGGESTED_ARRIVAL_LEAD_MIN)}
              onClear={() => setValue('arrivalTime', null)}
              {...getFieldProps('arrivalTime')}
            />
            <TimeField
              label="Bus leaves (optional)"
              initialValue={suggestTime(SUGGESTED_BUS_LEAD_MIN)}
              onClear={() => setValue('busTime', null)}
              {...getFieldProps('busTime')}
            />
            <TextField label="Notes (optional)" multiline {...getFieldProps('notes')} />
          </>
        )}
    </>
  );
}
