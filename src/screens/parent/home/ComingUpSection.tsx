import { useNavigation } from '@react-navigation/native';
import { RowGroup } from '../../../components/Card';
import { CalendarEntryRow } from '../../../components/cards/CalendarEntryRow';
import { Row } from '../../../components/Row';
import { SectionHeader } from '../../../components/SectionHeader';
import type { Schema } from '../../../services/api/types';

export function ComingUpSection({ entries }: { entries: Schema<'CalendarEntry'>[] }) {
  const navigation = useNavigation();
  return (
    <>
      <SectionHeader
        title="Coming up"
        link={{ label: 'All events', onPress: () => navigation.navigate('Events') }}
      />
      <RowGroup>
        {entries.map((entry) => (
          <CalendarEntryRow key={`${entry.kind}:${entry.id}`} entry={entry} />
        ))}
        {entries.length === 0 && (
          <Row
            icon="calendar-blank-outline"
            title="Nothing planned yet"
            subtitle="Meets, carnivals and term dates will show here."
          />
        )}
      </RowGroup>
    </>
  );
}
