import { Fragment, useState } from 'react';
import { View } from 'react-native';
import { Button } from '../../../components/Button';
import { RowGroup } from '../../../components/Card';
import { Pill } from '../../../components/Pill';
import { Row } from '../../../components/Row';
import { SectionHeader } from '../../../components/SectionHeader';
import { formatOrdinal, joinDetails } from '../../../domain/text';
import type { Schema } from '../../../services/api/types';
import { activityIcons } from '../../../theme/tokens';
import { getReportPill } from '../reports/enrolmentPills';
import { CancelEnrolmentSheet, MoveEnrolmentSheet } from './EnrolmentSheets';

function EnrolmentItem({ enrolment }: { enrolment: Schema<'EnrolmentReportRow'> }) {
  const [openSheet, setOpenSheet] = useState<'move' | 'cancel' | null>(null);
  const sheetProps = { enrolment, onClose: () => setOpenSheet(null) };
  const { title, childName, waitlistPos } = enrolment;
  const activity = enrolment.classId ? enrolment.discipline : 'camp';
  return (
    <View className="pb-3">
      <Row
        icon={activityIcons[activity]}
        tone={activity}
        title={title}
        subtitle={joinDetails(
          enrolment.termName ?? 'Camp',
          waitlistPos !== null && `${formatOrdinal(waitlistPos)} in line`,
        )}
        trailing={<Pill {...getReportPill(enrolment)} />}
      />
      <View className="flex-row gap-2">
        {enrolment.canMove && (
          <Button
            label="Move"
            accessibilityLabel={`Move ${childName} from ${title}`}
            icon="swap-horizontal"
            variant="subtle"
            size="small"
            className="flex-1"
            onPress={() => setOpenSheet('move')}
          />
        )}
        {enrolment.canCancel && (
          <Button
            label="Cancel"
            accessibilityLabel={`Cancel ${title} for ${childName}`}
            icon="close"
            variant="subtle"
            size="small"
            className="flex-1"
            onPress={() => setOpenSheet('cancel')}
          />
        )}
      </View>
      {openSheet === 'move' && <MoveEnrolmentSheet {...sheetProps} />}
      {openSheet === 'cancel' && <CancelEnrolmentSheet {...sheetProps} />}
    </View>
  );
}

/** Each child with their current enrolments. */
export function FamilyChildren({ family }: { family: Schema<'Family'> }) {
  return family.children.map((child) => {
    const enrolments = family.enrolments.filter((enrolment) => enrolment.childId === child.id);
    return (
      <Fragment key={child.id}>
        <SectionHeader title={child.fullName} note={`Age ${child.age}`} />
        <RowGroup>
          {enrolments.length === 0 && <Row icon="calendar-blank" title="No current enrolments" />}
          {enrolments.map((enrolment) => (
            <EnrolmentItem key={enrolment.id} enrolment={enrolment} />
          ))}
        </RowGroup>
      </Fragment>
    );
  });
}
