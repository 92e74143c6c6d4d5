import { useNavigation } from '@react-navigation/native';
import { Avatar } from '../../../components/Avatar';
import { RowGroup } from '../../../components/Card';
import { EmptyState } from '../../../components/EmptyState';
import { Row } from '../../../components/Row';
import { Text } from '../../../components/Text';
import { formatDate } from '../../../domain/dates';
import { formatOrdinal, joinDetails } from '../../../domain/text';
import type { Schema } from '../../../services/api/types';
import type { Tone } from '../../../theme/tokens';
import { EnrolmentSubtitle, getStatusNote, type StatusNote } from '../EnrolmentSubtitle';

type Enrolment = Schema<'AdminOfferingEnrolment'>;

interface EnrolmentRowProps {
  enrolment: Enrolment;
  tone: Tone;
  note: StatusNote | undefined;
}

function EnrolmentRow({ enrolment, tone, note }: EnrolmentRowProps) {
  const navigation = useNavigation();
  return (
    <Row
      leading={<Avatar name={enrolment.childName} tone={tone} />}
      title={enrolment.childName}
      subtitle={
        <EnrolmentSubtitle
          details={joinDetails(`Age ${enrolment.age}`, enrolment.parentName)}
          note={note}
        />
      }
      onPress={() => navigation.navigate('Family', { parentId: enrolment.parentId })}
    />
  );
}

interface EnrolmentListProps {
  enrolments: Enrolment[];
  tone: Tone;
}

export function RosterList({ enrolments, tone }: EnrolmentListProps) {
  if (enrolments.length === 0) {
    return (
      <EmptyState
        icon="account-multiple"
        title="Nobody enrolled"
        message="Children appear here when their families enrol."
      />
    );
  }
  return (
    <>
      <RowGroup>
        {enrolments.map((enrolment) => (
          <EnrolmentRow
            key={enrolment.id}
            enrolment={enrolment}
            tone={tone}
            note={getStatusNote(enrolment)}
          />
        ))}
      </RowGroup>
      <Text variant="caption" className="text-center">
        Tap a child to see their family, move them or cancel.
      </Text>
    </>
  );
}

export function Waitlist({ enrolments, tone }: EnrolmentListProps) {
  if (enrolments.length === 0) {
    return (
      <EmptyState
        icon="timer-sand"
        title="Nobody waiting"
        message="Once every spot is taken, families can join the waitlist."
      />
    );
  }
  return (
    <>
      <RowGroup>
        {enrolments.map((enrolment, index) => (
          <EnrolmentRow
            key={enrolment.id}
            enrolment={enrolment}
            tone={tone}
            note={{
              tone,
              text: `${formatOrdinal(index + 1)} in line · since ${formatDate(enrolment.createdAt)}`,
            }}
          />
        ))}
      </RowGroup>
      <Text variant="caption" className="text-center">
        Free spots are offered in this order. A family has 48 hours to accept.
      </Text>
    </>
  );
}
