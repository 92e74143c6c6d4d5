import { useNavigation } from '@react-navigation/native';
import { Fragment, useState } from 'react';
import { Button } from '../../../components/Button';
import { RowGroup } from '../../../components/Card';
import { Row } from '../../../components/Row';
import { SectionHeader } from '../../../components/SectionHeader';
import type { Schema } from '../../../services/api/types';
import { activityIcons } from '../../../theme/tokens';
import { EnrolmentSubtitle, getStatusNote } from '../EnrolmentSubtitle';
import { ExpandableRow, useExpansion, type Expansion } from '../ExpandableRow';
import { CancelEnrolmentSheet } from './CancelEnrolmentSheet';

interface EnrolmentRowProps {
  enrolment: Schema<'EnrolmentReportRow'>;
  expansion: Expansion;
}

function EnrolmentRow({ enrolment, expansion }: EnrolmentRowProps) {
  const navigation = useNavigation();
  const [isCancelling, setIsCancelling] = useState(false);
  const { classId, status } = enrolment;
  const activity = classId ? enrolment.discipline : 'camp';

  return (
    <ExpandableRow
      expansion={expansion}
      icon={activityIcons[activity]}
      tone={activity}
      title={enrolment.title}
      subtitle={
        <EnrolmentSubtitle details={enrolment.termName ?? 'Camp'} note={getStatusNote(enrolment)} />
      }
    >
      {classId !== null && (
        <Button
          label="Open the class"
          icon="calendar-clock"
          variant="subtle"
          size="small"
          onPress={() => navigation.navigate('AdminClass', { classId })}
        />
      )}
      {enrolment.canMove && (
        <Button
          label="Move to another class"
          icon="swap-horizontal"
          variant="subtle"
          size="small"
          onPress={() => navigation.navigate('MoveEnrolment', { enrolment })}
        />
      )}
      {enrolment.canCancel && (
        <Button
          label={status === 'waitlisted' ? 'Remove from waitlist' : 'Cancel enrolment'}
          icon="account-remove-outline"
          variant="danger"
          size="small"
          onPress={() => setIsCancelling(true)}
        />
      )}
      {isCancelling && (
        <CancelEnrolmentSheet enrolment={enrolment} onClose={() => setIsCancelling(false)} />
      )}
    </ExpandableRow>
  );
}

/** Each child with their current enrolments. */
export function FamilyChildren({ family }: { family: Schema<'Family'> }) {
  const getExpansion = useExpansion();
  return family.children.map((child) => {
    const enrolments = family.enrolments.filter((enrolment) => enrolment.childId === child.id);
    return (
      <Fragment key={child.id}>
        <SectionHeader title={child.fullName} note={`Age ${child.age}`} />
        <RowGroup>
          {enrolments.length === 0 && <Row icon="calendar-blank" title="No current enrolments" />}
          {enrolments.map((enrolment) => (
            <EnrolmentRow
              key={enrolment.id}
              enrolment={enrolment}
              expansion={getExpansion(enrolment.id)}
            />
          ))}
        </RowGroup>
      </Fragment>
    );
  });
}
