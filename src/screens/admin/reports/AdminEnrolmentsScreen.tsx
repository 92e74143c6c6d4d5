import { useState } from 'react';
import { Avatar } from '../../../components/Avatar';
import { ChipRow } from '../../../components/Chip';
import { SearchField } from '../../../components/fields/SearchField';
import { ListScreen, listPageItems } from '../../../components/layout/ListScreen';
import { Pill } from '../../../components/Pill';
import { Row } from '../../../components/Row';
import { formatDate } from '../../../domain/dates';
import { DISCIPLINE_NAMES, joinDetails } from '../../../domain/text';
import type { ScreenProps } from '../../../navigation/types';
import { fetchEnrolmentsCsv, useEnrolmentReportQuery } from '../../../services/api/reports';
import type { Schema } from '../../../services/api/types';
import { ENROLMENT_STATUS_PILLS, getReportPill } from './enrolmentPills';
import { ExportButton } from './ExportButton';
import { ReportFilter, TermFilter } from './ReportFilter';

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
        <>
          <SearchField label="Search by child or parent" onSearch={setSearch} />
          <ChipRow>
            <TermFilter value={termId} onChange={setTermId} />
            <ReportFilter label="Status" labelsByValue={ENROLMENT_STATUS_PILLS} value={status} onChange={setStatus} />
            <ReportFilter label="Sport" labelsByValue={DISCIPLINE_NAMES} value={discipline} onChange={setDiscipline} />
          </ChipRow>
        </>
      }
      items={listPageItems(query.data)}
      getKey={(enrolment) => enrolment.id}
      getSectionTitle={(enrolment) => formatDate(enrolment.createdAt, 'month')}
      renderItem={(enrolment) => (
        <Row
          leading={
            <Avatar name={enrolment.childName} tone={enrolment.classId ? enrolment.discipline : 'camp'} />
          }
          title={enrolment.childName}
          subtitle={joinDetails(enrolment.title, enrolment.termName)}
          trailing={<Pill {...getReportPill(enrolment)} />}
          onPress={() => navigation.navigate('Family', { parentId: enrolment.parentId })}
        />
      )}
      emptyState={{
        icon: 'account-group',
        title: 'No enrolments found',
        message: Object.values(filter).some(Boolean)
          ? 'Try another name, or fewer filters.'
          : 'They appear here as families enrol.',
      }}
    />
  );
}
