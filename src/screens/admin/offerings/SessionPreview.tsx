import { View } from 'react-native';
import { Banner } from '../../../components/Banner';
import { Card } from '../../../components/Card';
import { ErrorBanner } from '../../../components/ErrorBanner';
import { Pill } from '../../../components/Pill';
import { Text } from '../../../components/Text';
import { formatDate } from '../../../domain/dates';
import { formatMoney } from '../../../domain/money';
import { formatCount, joinDetails } from '../../../domain/text';
import { useSessionPreviewQuery } from '../../../services/api/adminClasses';

interface SessionPreviewProps {
  termId: string | null;
  weekday: number | null;
  classId?: string;
  pricePerSessionCents: number | null;
}

/** The dates that the class will have once it is saved. */
export function SessionPreview({
  termId,
  weekday,
  classId,
  pricePerSessionCents,
}: SessionPreviewProps) {
  const { data: preview, error } = useSessionPreviewQuery(termId, weekday, classId);
  if (error) return <ErrorBanner error={error} />;
  if (!preview)
    return <Banner icon="calendar-outline" message="Choose a term and a day to see the dates." />;

  const { sessionCount, dates } = preview;
  const totalCents = sessionCount * (pricePerSessionCents ?? 0);
  return (
    <Card>
      <Text variant="rowTitle">
        {joinDetails(
          formatCount(sessionCount, 'session'),
          totalCents > 0 && `${formatMoney(totalCents)} a term`,
        )}
      </Text>
      <View className="flex-row flex-wrap items-center gap-1.5">
        {dates.map(({ date, isSkipped }) =>
          isSkipped ? (
            <Text
              key={date}
              variant="pill"
              weight="medium"
              color="secondary"
              aria-label={`No class on ${formatDate(date)}`}
              className="px-2 line-through"
            >
              {formatDate(date)}
            </Text>
          ) : (
            <Pill key={date} tone="brand" label={formatDate(date)} />
          ),
        )}
      </View>
    </Card>
  );
}
