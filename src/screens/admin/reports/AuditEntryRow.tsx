import type { IconName } from '../../../components/Icon';
import { IconSquare } from '../../../components/IconSquare';
import { Row } from '../../../components/Row';
import { Text } from '../../../components/Text';
import { formatDateTime } from '../../../domain/dates';
import type { Schema } from '../../../services/api/types';
import type { Tone } from '../../../theme/tokens';

interface AuditEntryRowProps {
  entry: Pick<Schema<'AuditEntry'>, 'summary' | 'reason' | 'actorName' | 'createdAt'> & {
    familyName?: string | null;
  };
  icon?: IconName;
  tone?: Tone;
  onPress?(): void;
}

export function AuditEntryRow({ entry, icon = 'history', tone, onPress }: AuditEntryRowProps) {
  const actorName = entry.actorName ?? 'a former staff member';
  return (
    <Row
      leading={<IconSquare icon={icon} tone={tone} isHiddenWhenNarrow />}
      title={entry.summary}
      subtitle={
        <>
          <Text variant="caption" color="body">
            {entry.reason}
          </Text>
          <Text variant="caption">
            {entry.familyName ? `By ${actorName} for ${entry.familyName}` : `By ${actorName}`}
          </Text>
          <Text variant="caption">{formatDateTime(entry.createdAt)}</Text>
        </>
      }
      onPress={onPress}
    />
  );
}
