import type { IconName } from '../../../components/Icon';
import { ListScreen, listPageItems } from '../../../components/layout/ListScreen';
import { formatDate } from '../../../domain/dates';
import type { ScreenProps } from '../../../navigation/types';
import { useAuditEntriesQuery } from '../../../services/api/reports';
import type { Tone } from '../../../theme/tokens';
import { AuditEntryRow } from './AuditEntryRow';

const ACTION_ICONS: Record<string, { icon: IconName; tone: Tone }> = {
  refund: { icon: 'cash-refund', tone: 'brand' },
  void: { icon: 'receipt-text-remove-outline', tone: 'warning' },
  move: { icon: 'swap-horizontal', tone: 'brand' },
  cancel_enrolment: { icon: 'account-remove-outline', tone: 'danger' },
  cancel_session: { icon: 'calendar-remove', tone: 'danger' },
  cancel_class: { icon: 'calendar-remove', tone: 'danger' },
  cancel_camp: { icon: 'calendar-remove', tone: 'danger' },
  role_change: { icon: 'badge-account-outline', tone: 'neutral' },
  deactivate: { icon: 'account-off-outline', tone: 'danger' },
  reactivate: { icon: 'account-check-outline', tone: 'success' },
  correct_result: { icon: 'scoreboard-outline', tone: 'water_polo' },
  adjust_points: { icon: 'scoreboard-outline', tone: 'water_polo' },
};

export function AuditLogScreen({ navigation }: ScreenProps<'AuditLog'>) {
  const query = useAuditEntriesQuery();
  return (
    <ListScreen
      eyebrow="Console"
      title="Activity log"
      query={query}
      items={listPageItems(query.data)}
      getKey={(entry) => entry.id}
      getSectionTitle={(entry) => formatDate(entry.createdAt, 'month')}
      renderItem={({ familyId: parentId, ...entry }) => (
        <AuditEntryRow
          entry={entry}
          {...ACTION_ICONS[entry.action]}
          onPress={parentId ? () => navigation.navigate('Family', { parentId }) : undefined}
        />
      )}
      emptyState={{
        icon: 'history',
        title: 'Nothing recorded yet',
        message: 'Refunds, moves, cancellations and role changes appear here with their reasons.',
      }}
    />
  );
}
