import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { Button } from '../../../components/Button';
import { RowGroup } from '../../../components/Card';
import { DateBadge } from '../../../components/DateBadge';
import { Pill } from '../../../components/Pill';
import { Row } from '../../../components/Row';
import { SectionHeader } from '../../../components/SectionHeader';
import { formatDate } from '../../../domain/dates';
import type { Schema } from '../../../services/api/types';
import { ExpandableRow, useExpansion, type Expansion } from '../ExpandableRow';
import { SessionCancellationSheet, SubstituteSheet } from './SessionSheets';

interface SessionRowProps {
  session: Schema<'AdminSession'>;
  classDetail: Schema<'AdminClassDetail'>;
  expansion: Expansion;
}

function SessionRow({ session, classDetail, expansion }: SessionRowProps) {
  const navigation = useNavigation();
  const [openSheet, setOpenSheet] = useState<'substitute' | 'cancellation' | null>(null);
  const sheetProps = { session, classDetail, onClose: () => setOpenSheet(null) };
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
    <ExpandableRow
      expansion={expansion}
      leading={
        <DateBadge value={sessionDate} tone={session.isPast ? 'neutral' : classDetail.discipline} />
      }
      title={title}
      subtitle={substituteCoachName ? `${substituteCoachName} (substitute)` : classDetail.coachName}
    >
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
          onPress={() => setOpenSheet('substitute')}
        />
      )}
      {session.canCancel && (
        <Button
          label="Cancel session"
          icon="calendar-remove-outline"
          variant="danger"
          size="small"
          onPress={() => setOpenSheet('cancellation')}
        />
      )}
      {openSheet === 'substitute' && <SubstituteSheet {...sheetProps} />}
      {openSheet === 'cancellation' && <SessionCancellationSheet {...sheetProps} />}
    </ExpandableRow>
  );
}

export function SessionList({ classDetail }: { classDetail: Schema<'AdminClassDetail'> }) {
  const getExpansion = useExpansion();

  function renderSessions(sessions: Schema<'AdminSession'>[]) {
    return (
      <RowGroup>
        {sessions.map((session) => (
          <SessionRow
            key={session.id}
            session={session}
            classDetail={classDetail}
            expansion={getExpansion(session.id)}
          />
        ))}
      </RowGroup>
    );
  }

  const upcomingSessions = classDetail.sessions.filter((session) => !session.isPast);
  const pastSessions = classDetail.sessions.filter((session) => session.isPast);
  return (
    <>
      {upcomingSessions.length > 0 && renderSessions(upcomingSessions)}
      {pastSessions.length > 0 && <SectionHeader title="Earlier" />}
      {pastSessions.length > 0 && renderSessions(pastSessions)}
    </>
  );
}
