import { useState } from 'react';
import { Banner } from '../../../components/Banner';
import { RowGroup } from '../../../components/Card';
import { ErrorBanner } from '../../../components/ErrorBanner';
import { CheckRow } from '../../../components/fields/CheckRow';
import { Field } from '../../../components/fields/Field';
import { FormSheet } from '../../../components/fields/FormSheet';
import { SearchField } from '../../../components/fields/SearchField';
import { TextField } from '../../../components/fields/TextField';
import { getInputErrorMessage, useForm } from '../../../components/fields/useForm';
import { listPageItems } from '../../../components/layout/ListScreen';
import { Text } from '../../../components/Text';
import { useToast } from '../../../components/Toast';
import { formatTime, formatWeekday } from '../../../domain/dates';
import { formatMoney } from '../../../domain/money';
import { formatCount, getFirstName, joinDetails } from '../../../domain/text';
import { useAdminClassesQuery } from '../../../services/api/adminClasses';
import {
  useAdminCancelEnrolmentMutation,
  useAdminCancellationPreviewQuery,
  useMoveEnrolmentMutation,
  type MoveInput,
} from '../../../services/api/adminEnrolments';
import type { Schema } from '../../../services/api/types';

interface EnrolmentSheetProps {
  enrolment: Schema<'EnrolmentReportRow'>;
  onClose(): void;
}

function describeMoneyEffect({ effect, amountCents }: Schema<'CancellationPreview'>): string {
  const amount = formatMoney(amountCents);
  return {
    none: 'Nothing has been charged.',
    void: `The ${amount} invoice is voided.`,
    refund: `${amount} is refunded.`,
    refund_if_settled: `${amount} is refunded once the debit clears.`,
    no_refund: 'Sessions have started, so nothing is refunded. You can refund from the invoice.',
    still_charged: `Sessions have started, so ${amount} is still debited.`,
    still_owing: `Sessions have started, so ${amount} is still owing.`,
  }[effect];
}

export function CancelEnrolmentSheet({ enrolment, onClose }: EnrolmentSheetProps) {
  const toast = useToast();
  const preview = useAdminCancellationPreviewQuery(enrolment.id);
  const form = useForm<{ reason: string }>({
    initialValues: { reason: '' },
    submit: useAdminCancelEnrolmentMutation(enrolment.id).mutateAsync,
    onSuccess() {
      toast.showSuccess('Enrolment cancelled');
      onClose();
    },
  });
  return (
    <FormSheet
      title={`Take ${getFirstName(enrolment.childName)} out of ${enrolment.title}`}
      form={form}
      submitLabel="Cancel enrolment"
      submitVariant="danger"
      onClose={onClose}
    >
      <ErrorBanner error={preview.error} />
      <Banner
        tone="warning"
        icon="cash"
        title={preview.data ? describeMoneyEffect(preview.data) : 'Checking the invoice…'}
        message="The family is told, and the spot goes to the waitlist."
      />
      <TextField label="Reason" hint="Recorded with your name." {...form.getFieldProps('reason')} />
    </FormSheet>
  );
}

export function MoveEnrolmentSheet({ enrolment, onClose }: EnrolmentSheetProps) {
  const toast = useToast();
  const [search, setSearch] = useState('');
  const classesQuery = useAdminClassesQuery({
    search: search || undefined,
    termId: enrolment.termId ?? undefined,
    discipline: search ? undefined : enrolment.discipline,
  });
  const classes = listPageItems(classesQuery.data)?.filter(({ id }) => id !== enrolment.classId);
  const form = useForm<MoveInput>({
    initialValues: { classId: null, reason: '' },
    submit: useMoveEnrolmentMutation(enrolment.id).mutateAsync,
    onSuccess() {
      toast.showSuccess(`${getFirstName(enrolment.childName)} has been moved`);
      onClose();
    },
  });

  return (
    <FormSheet
      title={`Move ${getFirstName(enrolment.childName)} from ${enrolment.title}`}
      form={form}
      submitLabel="Move to this class"
      onClose={onClose}
    >
      <TextField label="Reason" hint="The invoice stays the same." {...form.getFieldProps('reason')} />
      <Field label={`New class in ${enrolment.termName}`} errorMessage={getInputErrorMessage(form.getError('classId'))}>
        <SearchField
          label="Search all classes"
          onSearch={setSearch}
        />
      </Field>
      <ErrorBanner error={classesQuery.error} />
      {classes?.length === 0 && <Text>No other class matches.</Text>}
      {classes && classes.length > 0 && (
        <RowGroup>
          {classes.map(({ id, name, weekday, startTime, capacity, heldCount }) => (
              <CheckRow
                key={id}
                role="radio"
                label={name}
                description={joinDetails(
                  `${formatWeekday(weekday)} ${formatTime(startTime)}`,
                  heldCount < capacity ? `${formatCount(capacity - heldCount, 'spot')} left` : 'Full',
                )}
                isChecked={form.values.classId === id}
                onPress={() => form.setValue('classId', id)}
              />
            ))}
        </RowGroup>
      )}
    </FormSheet>
  );
}
