import type { IconName } from '../../../components/Icon';
import { Row } from '../../../components/Row';
import { Text } from '../../../components/Text';
import { formatDateTime } from '../../../domain/dates';
import { joinDetails } from '../../../domain/text';
import type { Schema } from '../../../services/api/types';

interface AuditEntryRowProps {
  entry: Pick<Schema<'AuditEntry'>, 'summary' | 'reason' | 'actorName' | 'createdAt'> & {
    familyName?: string | null;
  };
  icon?: IconName;
  onPress?(): void;
}

export function AuditEntryRow({ entry, icon = 'history', onPress }: AuditEntryRowProps) {
  return (
    <Row
      icon={icon}
      title={entry.summary}
      subtitle={
        <>
          <Text variant="caption" color="body">
            {joinDetails(entry.familyName, entry.reason)}
          </Text>
          <Text variant="caption">
            {joinDetails(entry.actorName ?? 'A former staff member', formatDateTime(entry.createdAt))}
          </Text>
        </>
      }
      onPress={onPress}
    />
  );
}
