import { Button } from '../../../components/Button';
import { DateBadge } from '../../../components/DateBadge';
import { Pill } from '../../../components/Pill';
import { Row } from '../../../components/Row';
import { useToast } from '../../../components/Toast';
import { formatDate, formatTime } from '../../../domain/dates';
import { useAbsenceMutation } from '../../../services/api/enrolments';
import type { Schema } from '../../../services/api/types';
import { useIsOnline } from '../../../services/offline/connectivity';

interface SessionRowProps {
  enrolment: Schema<'EnrolmentDetail'>;
  session: Schema<'EnrolmentSession'>;
}

export function SessionRow({ enrolment: { id, child, offering }, session }: SessionRowProps) {
  const toast = useToast();
  const isOnline = useIsOnline();
  const mutation = useAbsenceMutation({ enrolmentId: id, sessionId: session.id });
  const { date, isCancelled, isAbsenceReported, canReportAbsence } = session;
  const label = isAbsenceReported ? 'Undo' : "Can't go";

  function toggleAbsence() {
    const outcome = isAbsenceReported ? 'is going' : 'is away';
    mutation.mutate(!isAbsenceReported, {
      onSuccess: () => toast.showSuccess(`${child.firstName} ${outcome} on ${formatDate(date)}`),
      onError: toast.showError,
    });
  }

  return (
    <Row
      leading={
        <DateBadge
          value={date}
          tone={isCancelled || isAbsenceReported ? 'neutral' : offering.discipline}
        />
      }
      title={isAbsenceReported ? 'Away' : formatDate(date, 'weekday')}
      subtitle={isAbsenceReported ? 'The coach knows' : formatTime(offering.startTime)}
      trailing={isCancelled && <Pill label="Cancelled" tone="danger" />}
      actions={
        canReportAbsence && (
          <Button
            size="small"
            variant="subtle"
            label={label}
            accessibilityLabel={`${label}, ${formatDate(date, 'dayMonth')}`}
            isLoading={mutation.isPending}
            isDisabled={!isOnline}
            onPress={toggleAbsence}
          />
        )
      }
    />
  );
}
