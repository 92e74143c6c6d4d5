import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { View } from 'react-native';
import { Button } from '../../../components/Button';
import { RowGroup } from '../../../components/Card';
import { DateBadge } from '../../../components/DateBadge';
import { Icon } from '../../../components/Icon';
import { Pill } from '../../../components/Pill';
import { Row } from '../../../components/Row';
import { SectionHeader } from '../../../components/SectionHeader';
import { formatDate } from '../../../domain/dates';
import type { Schema } from '../../../services/api/types';
import { SessionCancellationSheet, SubstituteSheet } from './SessionSheets';

type SheetName = 'substitute' | 'cancellation';

interface SessionRowProps {
  session: Schema<'AdminSession'>;
  classDetail: Schema<'AdminClassDetail'>;
  isExpanded: boolean;
  onToggle(): void;
  onOpenSheet(name: SheetName): void;
}

function SessionRow({ session, classDetail, isExpanded, onToggle, onOpenSheet }: SessionRowProps) {
  const navigation = useNavigation();
  const { sessionDate, substituteCoachName } = session;
  const title = formatDate(sessionDate, 'medium');

  if (session.isCancelled) {
    return (
      <Row
        leading={<DateBadge value={sessionDate} tone="danger" />}
        title={title}
        trailing={<Pill tone="danger" label="Cancelled" />}
      />
    );
  }
  return (
    <View>
      <Row
        leading={
          <DateBadge
            value={sessionDate}
            tone={session.isPast ? 'neutral' : classDetail.discipline}
          />
        }
        title={title}
        subtitle={
          substituteCoachName ? `${substituteCoachName} (substitute)` : classDetail.coachName
        }
        trailing={<Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} color="secondary" />}
        onPress={onToggle}
      />
      {isExpanded && (
        <View className="gap-2 pb-3">
          <Button
            label="Open the roll"
            icon="clipboard-check-outline"
            variant="subtle"
            size="small"
            onPress={() => navigation.navigate('Roster', { sessionId: session.id })}
          />
          {session.canSubstitute && (
            <Button
              label="Change coach"
              icon="account-switch-outline"
              variant="subtle"
              size="small"
              onPress={() => onOpenSheet('substitute')}
            />
          )}
          {session.canCancel && (
            <Button
              label="Cancel session"
              icon="calendar-remove-outline"
              variant="danger"
              size="small"
              onPress={() => onOpenSheet('cancellation')}
            />
          )}
        </View>
      )}
    </View>
  );
}

export function SessionList({ classDetail }: { classDetail: Schema<'AdminClassDetail'> }) {
  const [expandedId, setExpandedId] = useState<string | null>(null);
  const [openSheet, setOpenSheet] = useState<SheetName | null>(null);
  const expandedSession = classDetail.sessions.find(({ id }) => id === expandedId);
  const sheetProps = expandedSession && {
    session: expandedSession,
    classDetail,
    onClose: () => setOpenSheet(null),
  };

  function renderSessions(sessions: Schema<'AdminSession'>[]) {
    return (
      <RowGroup>
        {sessions.map((session) => (
          <SessionRow
            key={session.id}
            session={session}
            classDetail={classDetail}
            isExpanded={session === expandedSession}
            onToggle={() => setExpandedId(session === expandedSession ? null : session.id)}
            onOpenSheet={setOpenSheet}
          />
        ))}
      </RowGroup>
    );
  }

  const comingSessions = classDetail.sessions.filter((session) => !session.isPast);
  const pastSessions = classDetail.sessions.filter((session) => session.isPast);
  return (
    <>
      {comingSessions.length > 0 && renderSessions(comingSessions)}
      {pastSessions.length > 0 && <SectionHeader title="Earlier" />}
      {pastSessions.length > 0 && renderSessions(pastSessions)}
      {sheetProps && openSheet === 'substitute' && <SubstituteSheet {...sheetProps} />}
      {sheetProps && openSheet === 'cancellation' && <SessionCancellationSheet {...sheetProps} />}
    </>
  );
}
