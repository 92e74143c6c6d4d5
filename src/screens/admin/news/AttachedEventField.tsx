import { SelectField } from '../../../components/fields/Select';
import type { FieldProps } from '../../../components/fields/useForm';
import { formatDateTime } from '../../../domain/dates';
import { useAttachableEventsQuery } from '../../../services/api/events';
import type { Schema } from '../../../services/api/types';

interface AttachedEventFieldProps extends FieldProps<string | null> {
  /** Stays an option after it has finished. */
  savedEvent?: Schema<'SchoolEvent'> | null;
}

export function AttachedEventField({ savedEvent, ...field }: AttachedEventFieldProps) {
  const { data: upcomingEvents = [], isError } = useAttachableEventsQuery();
  const otherEvents = upcomingEvents.filter((event) => event.id !== savedEvent?.id);
  const options = [...(savedEvent ? [savedEvent] : []), ...otherEvents].map((event) => ({
    value: event.id,
    label: event.title,
    description: formatDateTime(event.startsAt),
  }));
  return (
    <SelectField<string | null>
      label="Attached event"
      hint={isError ? "The events didn't load." : undefined}
      options={[{ value: null, label: 'No event' }, ...options]}
      {...field}
    />
  );
}
