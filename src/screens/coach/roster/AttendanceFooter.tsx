import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { countMarks, formatBulkMarkLabel, type MarkedChild } from '../../../domain/attendance';

interface AttendanceFooterProps {
  marks: MarkedChild[];
  unsentCount: number;
  onMarkRemaining(): void;
}

/** The button that marks every unmarked child, or the confirmation that none is left. */
export function AttendanceFooter({ marks, unsentCount, onMarkRemaining }: AttendanceFooterProps) {
  if (countMarks(marks, null) > 0) {
    return <Button icon="check-all" label={formatBulkMarkLabel(marks)} onPress={onMarkRemaining} />;
  }
  return (
    <Banner
      tone="success"
      icon="check-all"
      title="Everyone is marked"
      message={unsentCount > 0 ? 'Saved on this phone' : 'Sent to the school'}
    />
  );
}
