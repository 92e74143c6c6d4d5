import { FormSheet } from '../../../components/fields/FormSheet';
import { NumberField } from '../../../components/fields/NumberField';
import { SelectField } from '../../../components/fields/Select';
import { TextField } from '../../../components/fields/TextField';
import { useForm } from '../../../components/fields/useForm';
import { useToast } from '../../../components/Toast';
import { useAdjustPointsMutation } from '../../../services/api/competitions';
import type { Schema } from '../../../services/api/types';

interface AdjustmentSheetProps {
  competition: Schema<'CompetitionDetail'>;
  onClose(): void;
}

export function AdjustmentSheet({ competition, onClose }: AdjustmentSheetProps) {
  const toast = useToast();
  const mutation = useAdjustPointsMutation(competition.id);
  const form = useForm<Schema<'PointsAdjustmentInput'>>({
    initialValues: { teamId: null, points: null, reason: '' },
    submit: mutation.mutateAsync,
    onSuccess() {
      toast.showSuccess('Ladder updated');
      onClose();
    },
  });

  return (
    <FormSheet title="Adjust points" form={form} submitLabel="Update ladder" onClose={onClose}>
      <SelectField
        label="Team"
        options={competition.teams.map((team) => ({ value: team.id, label: team.name }))}
        {...form.getFieldProps('teamId')}
      />
      <NumberField
        label="Points"
        hint="Use a minus sign to take points away, like -3."
        isSigned
        {...form.getFieldProps('points')}
      />
      <TextField
        label="Reason"
        hint="Families see this under the ladder, so leave out children's names."
        multiline
        {...form.getFieldProps('reason')}
      />
    </FormSheet>
  );
}
