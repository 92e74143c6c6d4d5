import { StatisticPanel } from '../../../components/StatisticPanel';
import { countMarks, type MarkedChild } from '../../../domain/attendance';

export function AttendanceTotals({ marks }: { marks: MarkedChild[] }) {
  return (
    <StatisticPanel
      surface="page"
      statistics={[
        { label: 'Present', value: countMarks(marks, true) },
        { label: 'Absent', value: countMarks(marks, false) },
        { label: 'Not marked', value: countMarks(marks, null) },
      ]}
    />
  );
}
