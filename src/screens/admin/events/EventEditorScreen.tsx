import { StackActions, useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { DateField, TimeField } from '../../../components/fields/DateField';
import { SelectField } from '../../../components/fields/Select';
import { TextField } from '../../../components/fields/TextField';
import { useForm, type Draft } from '../../../components/fields/useForm';
import { FormScreen } from '../../../components/layout/FormScreen';
import { QueryGate } from '../../../components/layout/QueryGate';
import { useToast } from '../../../components/Toast';
import { addMinutes, getDatePart, getTimePart } from '../../../domain/dates';
import type { ScreenProps } from '../../../navigation/types';
import {
  useDeleteEventMutation,
  useEditableEventQuery,
  useSaveEventMutation,
} from '../../../services/api/events';
import { useNoticeGroupsQuery } from '../../../services/api/notices';
import type { Schema } from '../../../services/api/types';
import { DeleteButton } from '../DeleteButton';
import { useChainedFields } from '../useChainedFields';

type SchoolEvent = Schema<'SchoolEvent'>;
type EventInput = Schema<'SchoolEventInput'>;

function getInitialValues(event: SchoolEvent | undefined): Draft<EventInput> {
  return {
    title: event?.title ?? '',
    place: event?.place ?? '',
    description: event?.description ?? '',
    startDate: event ? getDatePart(event.startsAt) : null,
    startTime: event ? getTimePart(event.startsAt) : null,
    endDate: event ? getDatePart(event.endsAt) : null,
    endTime: event ? getTimePart(event.endsAt) : null,
    programId: event?.programId ?? null,
  };
}

function EventForm({ event }: { event?: SchoolEvent }) {
  const navigation = useNavigation();
  const toast = useToast();
  const programs = useNoticeGroupsQuery('program').data?.items ?? [];
  const saveEvent = useSaveEventMutation(event?.id);
  const deleteEvent = useDeleteEventMutation();
  const form = useForm<EventInput>({
    initialValues: getInitialValues(event),
    submit: saveEvent.mutateAsync,
    onSuccess() {
      toast.showSuccess(event ? 'Event updated' : 'Event published');
      navigation.goBack();
    },
  });
  const getInputProps = useChainedFields(form, ['title', 'place']);
  const { startDate, startTime, endDate } = form.values;

  /** The end date follows the start date until the user makes them differ. */
  function changeStartDate(date: string) {
    form.setValue('startDate', date);
    if (endDate === null || endDate === startDate) form.setValue('endDate', date);
  }

  return (
    <FormScreen
      eyebrow="Events"
      title={event ? 'Edit event' : 'New event'}
      form={form}
      submitLabel={event ? 'Save changes' : 'Publish'}
    >
      <TextField label="Title" placeholder="House swimming carnival" {...getInputProps('title')} />
      <TextField
        label="Where"
        icon="map-marker-outline"
        placeholder="Main pool"
        {...getInputProps('place')}
      />
      <View className="gap-gap regular:flex-row">
        <DateField
          label="Start date"
          className="regular:flex-[6]"
          {...form.getFieldProps('startDate')}
          onChange={changeStartDate}
        />
        <TimeField
          label="Start time"
          className="regular:flex-[5]"
          {...form.getFieldProps('startTime')}
        />
      </View>
      <View className="gap-gap regular:flex-row">
        <DateField
          label="End date"
          className="regular:flex-[6]"
          initialValue={startDate ?? undefined}
          {...form.getFieldProps('endDate')}
        />
        <TimeField
          label="End time"
          className="regular:flex-[5]"
          initialValue={startTime ? addMinutes(startTime, 60) : undefined}
          {...form.getFieldProps('endTime')}
        />
      </View>
      <SelectField<string | null>
        label="Who it's for"
        hint="They're alerted when it's published, if the time or place changes, and the day before. Everyone can see it in Events."
        placeholder={event?.programName ?? undefined}
        options={[
          { value: null, label: 'All families' },
          ...programs.map(({ id, name }) => ({ value: id, label: name })),
        ]}
        {...form.getFieldProps('programId')}
      />
      <TextField label="Details (optional)" multiline {...form.getFieldProps('description')} />
      {event && (
        <DeleteButton
          recordName="event"
          consequence="If it hasn't finished, families will be told that it's cancelled."
          form={form}
          deleteRecord={() => deleteEvent.mutateAsync(event.id)}
          // Also closes the event's own screen, which opened this one.
          onDeleted={() => navigation.dispatch(StackActions.pop(2))}
        />
      )}
    </FormScreen>
  );
}

function SavedEventForm({ eventId }: { eventId: string }) {
  return (
    <QueryGate query={useEditableEventQuery(eventId)} eyebrow="Events" title="Edit event">
      {(event) => <EventForm event={event} />}
    </QueryGate>
  );
}

export function EventEditorScreen({ route }: ScreenProps<'EventEditor'>) {
  const eventId = route.params?.eventId;
  return eventId ? <SavedEventForm eventId={eventId} /> : <EventForm />;
}
