import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { RowGroup } from '../../../components/Card';
import { IconSquare } from '../../../components/IconSquare';
import { QueryPlaceholder } from '../../../components/layout/QueryPlaceholder';
import { useRefetchOnFocus } from '../../../components/layout/screenQuery';
import { LinkButton } from '../../../components/LinkButton';
import { Pill } from '../../../components/Pill';
import { Row } from '../../../components/Row';
import { SectionHeader } from '../../../components/SectionHeader';
import { formatTime } from '../../../domain/dates';
import { formatCount, preventLineBreaks } from '../../../domain/text';
import { useOpenTab } from '../../../navigation/tabs';
import { useChildEnrolmentsQuery } from '../../../services/api/enrolments';
import type { Schema } from '../../../services/api/types';
import { activityIcons } from '../../../theme/tokens';
import { getStatusPill, hasEnded } from './enrolmentStatus';
import { formatDays, getActivity } from './offering';

type Enrolment = Schema<'EnrolmentSummary'>;

function EnrolmentRow({ enrolment }: { enrolment: Enrolment }) {
  const navigation = useNavigation();
  const { offering } = enrolment;
  const activity = getActivity(offering);
  const days = formatDays(offering);
  const time = preventLineBreaks(formatTime(offering.startTime));
  return (
    <Row
      leading={<IconSquare icon={activityIcons[activity]} tone={activity} isHiddenWhenNarrow />}
      title={offering.name}
      subtitle={offering.kind === 'camp' ? days : `${days}, ${time}\n${offering.periodName}`}
      trailing={<Pill {...getStatusPill(enrolment)} />}
      onPress={() => navigation.navigate('EnrolmentDetail', { enrolmentId: enrolment.id })}
    />
  );
}

interface ChildEnrolmentsProps {
  childId: string;
  /** The discipline that "Find a class" opens. */
  discipline?: Schema<'Discipline'>;
}

/** The "Enrolments" section of a child's screen, with its own query and header. */
export function ChildEnrolments({ childId, discipline }: ChildEnrolmentsProps) {
  const openTab = useOpenTab();
  const query = useChildEnrolmentsQuery(childId);
  const [showsPast, setShowsPast] = useState(false);
  useRefetchOnFocus(query);

  const enrolments = query.data?.items ?? [];
  const pastCount = enrolments.filter(hasEnded).length;
  const visibleEnrolments = enrolments.filter((enrolment) => showsPast || !hasEnded(enrolment));
  const openPrograms = () => openTab('Programs', { childId, discipline });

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
              subtitle="See what suits their age"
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
