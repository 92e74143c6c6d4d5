import type { IconName } from '../../../components/Icon';
import { ListScreen, listPageItems } from '../../../components/layout/ListScreen';
import { formatDate } from '../../../domain/dates';
import type { ScreenProps } from '../../../navigation/types';
import { useAuditEntriesQuery } from '../../../services/api/reports';
import { AuditEntryRow } from './AuditEntryRow';

const ACTION_ICONS: Record<string, IconName> = {
  refund: 'cash-refund',
  void: 'receipt-text-remove-outline',
  move: 'swap-horizontal',
  cancel_enrolment: 'account-remove-outline',
  cancel_session: 'calendar-remove',
  cancel_class: 'calendar-remove',
  cancel_camp: 'calendar-remove',
  role_change: 'badge-account-outline',
  correct_result: 'scoreboard-outline',
  adjust_points: 'scoreboard-outline',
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
          icon={ACTION_ICONS[entry.action]}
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
