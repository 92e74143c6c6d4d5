import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Avatar } from '../../../components/Avatar';
import { Row } from '../../../components/Row';
import { Text } from '../../../components/Text';
import { formatLevelSummary } from '../../../domain/progress';
import { getFullName } from '../../../domain/text';
import type { Schema } from '../../../services/api/types';
import type { Tone } from '../../../theme/tokens';
import { MedicalNoteFlag } from './MedicalNoteFlag';

interface RosterStatus {
  text: string;
  /** Emphasises the text. */
  tone?: Tone;
}

export function getSessionStatus(
  child: Schema<'SessionRosterChild'>,
  isToday: boolean,
): RosterStatus {
  if (child.isReportedAbsent)
    return { text: `Parent says: away${isToday ? ' today' : ''}`, tone: 'warning' };
  if (child.isFirstSession) return { text: 'First session', tone: 'brand' };
  if (child.isReadyForPromotion) return { text: 'Ready to move up', tone: 'success' };
  return { text: formatLevelSummary(child.level) };
}

interface RosterRowProps {
  child: Schema<'RosterChild'>;
  status: RosterStatus;
  tone: Tone;
  actions?: ReactNode;
  onPress(): void;
}

export function RosterRow({ child, status, tone, actions, onPress }: RosterRowProps) {
  const name = getFullName(child);
  return (
    <Row
      title={name}
      leading={
        <View className="hidden regular:flex">
          <Avatar name={name} tone={tone} />
        </View>
      }
      subtitle={
        <>
          <Text variant="caption" weight={status.tone && 'bold'} tone={status.tone}>
            {status.text}
          </Text>
          {child.hasMedicalNotes && <MedicalNoteFlag />}
        </>
      }
      actions={actions}
      onPress={onPress}
    />
  );
}
