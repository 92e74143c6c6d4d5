import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { RowGroup } from '../../../components/Card';
import { DateBadge } from '../../../components/DateBadge';
import { IconButton } from '../../../components/IconButton';
import { QueryScreen } from '../../../components/layout/QueryScreen';
import { Pill } from '../../../components/Pill';
import { Row } from '../../../components/Row';
import { SectionHeader } from '../../../components/SectionHeader';
import { StatisticPanel } from '../../../components/StatisticPanel';
import { SummaryCard, SummaryHeader } from '../../../components/SummaryCard';
import { formatDate, formatDateRange } from '../../../domain/dates';
import type { ScreenProps } from '../../../navigation/types';
import {
  useAdminTermQuery,
  useAdminTermsQuery,
  useArchiveTermMutation,
} from '../../../services/api/adminTerms';
import type { Schema } from '../../../services/api/types';
import { ArchiveButton } from '../ArchiveButton';
import { createCountStatistic } from '../createCountStatistic';
import { CopyClassesSheet } from './CopyClassesSheet';
import { TERM_STATUS_LABELS } from './termText';

function TermClasses({ term }: { term: Schema<'AdminTerm'> }) {
  const navigation = useNavigation();
  const [isCopying, setIsCopying] = useState(false);
  const otherTerms = useAdminTermsQuery().data?.filter(({ id }) => id !== term.id) ?? [];
  const sourceTerms = otherTerms.filter(({ classCount }) => classCount > 0);
  const canAddClasses = term.status === 'current' || term.status === 'upcoming';

  return (
    <>
      <RowGroup>
        <Row
          icon="calendar-clock"
          tone="swimming"
          title="Classes"
          subtitle={term.classCount > 0 ? `${term.classCount} in this term` : 'None yet'}
          onPress={() => navigation.navigate('AdminClasses', { termId: term.id })}
        />
        {canAddClasses && sourceTerms.length > 0 && (
          <Row
            icon="content-copy"
            tone="brand"
            title="Copy classes"
            subtitle="Bring over another term's timetable"
            onPress={() => setIsCopying(true)}
          />
        )}
      </RowGroup>
      {isCopying && (
        <CopyClassesSheet
          term={term}
          sourceTerms={sourceTerms}
          onClose={() => setIsCopying(false)}
        />
      )}
    </>
  );
}

export function AdminTermScreen({ navigation, route }: ScreenProps<'AdminTerm'>) {
  const { termId } = route.params;
  const query = useAdminTermQuery(termId);
  const archiveMutation = useArchiveTermMutation(termId);
  const editTerm = () => navigation.navigate('TermEditor', { termId });

  return (
    <QueryScreen
      query={query}
      eyebrow="Terms"
      title={query.data?.name ?? 'Term'}
      actions={<IconButton icon="pencil-outline" label="Edit term" onPress={editTerm} />}
    >
      {(term) => (
        <>
          <SummaryCard tone="neutral" watermark="calendar-range">
            <SummaryHeader
              icon="calendar-range"
              title={formatDateRange(term.startDate, term.endDate)}
              subtitle={`First day is a ${formatDate(term.startDate, 'weekday')}`}
              trailing={<Pill tone="accent" label={TERM_STATUS_LABELS[term.status]} />}
            />
            <StatisticPanel
              statistics={[
                createCountStatistic(term.weekCount, 'Week'),
                createCountStatistic(term.classCount, 'Class', 'Classes'),
                createCountStatistic(term.closureDates.length, 'Closed day'),
              ]}
            />
          </SummaryCard>
          <TermClasses term={term} />
          <SectionHeader title="Closed days" link={{ label: 'Change', onPress: editTerm }} />
          <RowGroup>
            {term.closureDates.length === 0 && (
              <Row
                icon="calendar-check"
                tone="success"
                title="None"
                subtitle="Classes run every week"
              />
            )}
            {term.closureDates.map((date) => (
              <Row
                key={date}
                leading={<DateBadge value={date} tone="warning" />}
                title={formatDate(date, 'long')}
                subtitle="No classes"
              />
            ))}
          </RowGroup>
          <ArchiveButton
            recordName="term"
            isArchived={term.status === 'archived'}
            effect="Its history stays, but no class can be added to it."
            mutation={archiveMutation}
          />
        </>
      )}
    </QueryScreen>
  );
}
