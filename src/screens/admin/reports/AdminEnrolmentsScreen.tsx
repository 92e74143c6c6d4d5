import { useState } from 'react';
import { Avatar } from '../../../components/Avatar';
import { ListScreen, listPageItems } from '../../../components/layout/ListScreen';
import { Row } from '../../../components/Row';
import { formatDate } from '../../../domain/dates';
import { joinDetails, preventLineBreaks } from '../../../domain/text';
import type { ScreenProps } from '../../../navigation/types';
import { fetchEnrolmentsCsv, useEnrolmentReportQuery } from '../../../services/api/reports';
import type { Schema } from '../../../services/api/types';
import { EnrolmentSubtitle, getStatusNote } from '../EnrolmentSubtitle';
import {
  DisciplineFilter,
  FilterBar,
  getNoMatchState,
  ListFilter,
  TermFilter,
} from '../ListFilters';
import { ExportButton } from './ExportButton';

const STATUS_LABELS: Record<Schema<'EnrolmentStatus'>, string> = {
  active: 'Enrolled',
  pending_payment: 'Pending',
  waitlisted: 'Waiting',
  completed: 'Finished',
  cancelled: 'Cancelled',
};

export function AdminEnrolmentsScreen({ navigation }: ScreenProps<'AdminEnrolments'>) {
  const [search, setSearch] = useState('');
  const [termId, setTermId] = useState<string>();
  const [status, setStatus] = useState<Schema<'EnrolmentStatus'>>();
  const [discipline, setDiscipline] = useState<Schema<'Discipline'>>();
  const filter = { search, termId, status, discipline };
  const query = useEnrolmentReportQuery(filter);

  return (
    <ListScreen
      eyebrow="Console"
      title="Enrolments"
      actions={<ExportButton name="enrolments" fetchCsv={() => fetchEnrolmentsCsv(filter)} />}
      query={query}
      listHeader={
        <FilterBar searchLabel="Search by child or parent" onSearch={setSearch}>
          <TermFilter value={termId} onChange={setTermId} />
          <ListFilter
            label="Status"
            labelsByValue={STATUS_LABELS}
            value={status}
            onChange={setStatus}
          />
          <DisciplineFilter value={discipline} onChange={setDiscipline} />
        </FilterBar>
      }
      items={listPageItems(query.data)}
      getKey={(enrolment) => enrolment.id}
      getSectionTitle={(enrolment) => formatDate(enrolment.createdAt, 'month')}
      renderItem={(enrolment) => (
        <Row
          leading={
            <Avatar
              name={enrolment.childName}
              tone={enrolment.classId ? enrolment.discipline : 'camp'}
            />
          }
          title={enrolment.childName}
          subtitle={
            <EnrolmentSubtitle
              details={joinDetails(enrolment.title, preventLineBreaks(enrolment.termName ?? ''))}
              note={getStatusNote(enrolment)}
            />
          }
          onPress={() => navigation.navigate('Family', { parentId: enrolment.parentId })}
        />
      )}
      emptyState={
        Object.values(filter).some(Boolean)
          ? getNoMatchState('enrolments')
          : {
              icon: 'account-multiple',
              title: 'No enrolments yet',
              message: 'They appear here as families enrol.',
            }
      }
    />
  );
}
