import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { RowGroup } from '../../../components/Card';
import { QueryPlaceholder } from '../../../components/layout/QueryPlaceholder';
import { useRefetchOnFocus } from '../../../components/layout/screenQuery';
import { LinkButton } from '../../../components/LinkButton';
import { Pill } from '../../../components/Pill';
import { Row } from '../../../components/Row';
import { SectionHeader } from '../../../components/SectionHeader';
import { formatTime } from '../../../domain/dates';
import { formatCount } from '../../../domain/text';
import { useOpenTab } from '../../../navigation/tabs';
import { useChildEnrolmentsQuery } from '../../../services/api/enrolments';
import type { Schema } from '../../../services/api/types';
import { activityIcons } from '../../../theme/tokens';
import { getStatusPill } from './enrolmentStatus';
import { formatDays, getActivity } from './offeringSchedule';

type Enrolment = Schema<'EnrolmentSummary'>;

function isPast({ status }: Enrolment): boolean {
  return status === 'cancelled' || status === 'completed';
}

function EnrolmentRow({ enrolment }: { enrolment: Enrolment }) {
  const navigation = useNavigation();
  const { offering } = enrolment;
  const activity = getActivity(offering);
  const days = formatDays(offering);
  return (
    <Row
      icon={activityIcons[activity]}
      tone={activity}
      title={offering.name}
      subtitle={
        offering.kind === 'camp'
          ? days
          : `${days}, ${formatTime(offering.startTime)}\n${offering.periodName}`
      }
      trailing={<Pill {...getStatusPill(enrolment)} />}
      onPress={() => navigation.navigate('EnrolmentDetail', { enrolmentId: enrolment.id })}
    />
  );
}

/** The "Enrolments" section of a child's screen, with its own query and header. */
export function ChildEnrolments({ childId }: { childId: string }) {
  const openTab = useOpenTab();
  const query = useChildEnrolmentsQuery(childId);
  const [showsPast, setShowsPast] = useState(false);
  useRefetchOnFocus(query);

  const enrolments = query.data?.items ?? [];
  const pastCount = enrolments.filter(isPast).length;
  const visibleEnrolments = enrolments.filter((enrolment) => showsPast || !isPast(enrolment));
  const openPrograms = () => openTab('Programs', { childId });

  return (
    <>
      <SectionHeader title="Enrolments" link={{ label: 'Find a class', onPress: openPrograms }} />
      {query.data ? (
        <RowGroup>
          {visibleEnrolments.map((enrolment) => (
            <EnrolmentRow key={enrolment.id} enrolment={enrolment} />
          ))}
          {visibleEnrolments.length === 0 && (
            <Row
              icon="magnify"
              title="No current enrolments"
              subtitle="Browse classes and camps for their age"
              onPress={openPrograms}
            />
          )}
          {pastCount > 0 && !showsPast && (
            <LinkButton
              label={`Show ${formatCount(pastCount, 'past enrolment')}`}
              onPress={() => setShowsPast(true)}
            />
          )}
        </RowGroup>
      ) : (
        <QueryPlaceholder query={query} hasSummary={false} />
      )}
    </>
  );
}
