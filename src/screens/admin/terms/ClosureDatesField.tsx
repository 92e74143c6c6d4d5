import { RowGroup } from '../../../components/Card';
import { DateBadge } from '../../../components/DateBadge';
import { DateField } from '../../../components/fields/DateField';
import type { FieldProps } from '../../../components/fields/useForm';
import { IconButton } from '../../../components/IconButton';
import { Row } from '../../../components/Row';
import { formatDate } from '../../../domain/dates';

interface ClosureDatesFieldProps extends FieldProps<string[]> {
  termStartDate: string | null;
}

export function ClosureDatesField({
  value,
  onChange,
  error,
  termStartDate,
}: ClosureDatesFieldProps) {
  const dates = value ?? [];
  return (
    <>
      {dates.length > 0 && (
        <RowGroup>
          {dates.map((date) => (
            <Row
              key={date}
              leading={<DateBadge value={date} tone="warning" />}
              title={formatDate(date, 'long')}
              actions={
                <IconButton
                  icon="close"
                  label={`Remove ${formatDate(date, 'long')}`}
                  onPress={() => onChange(dates.filter((otherDate) => otherDate !== date))}
                />
              }
            />
          ))}
        </RowGroup>
      )}
      <DateField
        label="Add a closed day"
        hint="Such as a public holiday. No class runs or is charged that day."
        value={null}
        initialValue={dates.at(-1) ?? termStartDate ?? undefined}
        error={error}
        onChange={(date) => onChange([...new Set([...dates, date])].sort())}
      />
    </>
  );
}
