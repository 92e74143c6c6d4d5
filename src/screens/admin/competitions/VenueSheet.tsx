import { RowGroup } from '../../../components/Card';
import { FormSheet } from '../../../components/fields/FormSheet';
import { SwitchRow } from '../../../components/fields/SwitchRow';
import { TextField } from '../../../components/fields/TextField';
import { useFocusChain } from '../../../components/fields/useFocusChain';
import { useForm } from '../../../components/fields/useForm';
import { useToast } from '../../../components/Toast';
import type { Schema } from '../../../services/api/types';
import { useSaveVenueMutation } from '../../../services/api/venues';

interface VenueSheetProps {
  venue?: Schema<'CompetitionVenue'>;
  onClose(): void;
}

export function VenueSheet({ venue, onClose }: VenueSheetProps) {
  const toast = useToast();
  const mutation = useSaveVenueMutation(venue?.id);
  const { name = '', address = '', isArchived = false } = venue ?? {};
  const form = useForm<Schema<'CompetitionVenueInput'>>({
    initialValues: { name, address, isArchived },
    submit: mutation.mutateAsync,
    onSuccess() {
      toast.showSuccess('Venue saved');
      onClose();
    },
  });
  const getFocusProps = useFocusChain(['name', 'address'], form.submit);

  return (
    <FormSheet
      title={venue ? 'Edit venue' : 'New venue'}
      form={form}
      submitLabel="Save venue"
      onClose={onClose}
    >
      <TextField
        label="Name"
        kind="name"
        {...getFocusProps('name')}
        {...form.getFieldProps('name')}
      />
      <TextField
        label="Address"
        kind="name"
        {...getFocusProps('address')}
        {...form.getFieldProps('address')}
      />
      {venue && (
        <RowGroup>
          <SwitchRow
            title="Archived"
            subtitle="Not offered for new matches."
            {...form.getFieldProps('isArchived')}
          />
        </RowGroup>
      )}
    </FormSheet>
  );
}
