import { RowGroup } from '../../../components/Card';
import { EmptyState } from '../../../components/EmptyState';
import { DetailRow } from '../../../components/Row';
import { SectionHeader } from '../../../components/SectionHeader';
import { Text } from '../../../components/Text';

export function DrawFormatGuide() {
  return (
    <>
      <EmptyState
        icon="file-table-outline"
        title="Bring in the season"
        message="Save the association's spreadsheet as CSV. You'll see every change before anything is saved."
      />
      <SectionHeader title="Columns" note="In any order" />
      <RowGroup>
        <DetailRow label="Round" value="5, or Semi-final" />
        <DetailRow label="Date" value="6/3/27, day first" />
        <DetailRow label="Time" value="9am or 09:00" />
        <DetailRow label="Home" value="A team" />
        <DetailRow label="Away" value="A team, or BYE" />
      </RowGroup>
      <Text variant="caption">
        Venue, Arrive, Bus and Notes are optional. Import a revised draw at any time: matches are
        updated, never doubled.
      </Text>
    </>
  );
}
