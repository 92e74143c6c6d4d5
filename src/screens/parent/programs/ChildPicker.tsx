import { useNavigation } from '@react-navigation/native';
import { RowGroup } from '../../../components/Card';
import { CheckRow } from '../../../components/fields/CheckRow';
import { Pill } from '../../../components/Pill';
import { Row } from '../../../components/Row';
import { SectionHeader } from '../../../components/SectionHeader';
import { formatDate } from '../../../domain/dates';
import type { Schema } from '../../../services/api/types';
import { getStatusPill } from '../enrolment/enrolmentStatus';
import { selectChild } from './selectChild';

type Eligibility = Schema<'ChildEligibility'>;

function EligibilityPill({
  eligibility,
  minAge,
}: {
  eligibility: Eligibility;
  minAge: number | null;
}) {
  const { enrolment, refusal, age } = eligibility;
  if (enrolment) return <Pill {...getStatusPill(enrolment)} />;
  if (refusal?.code === 'outside_age_range')
    return <Pill label={age < (minAge ?? 0) ? 'Too young' : 'Too old'} />;
  return refusal?.code === 'enrolment_overlap' ? <Pill label="Time clash" /> : null;
}

interface ChildPickerProps {
  eligibilities: Eligibility[];
  /** The date on which the ages count. */
  startDate: string;
  minAge: number | null;
  childId: string | undefined;
  onChange(childId: string): void;
}

export function ChildPicker(props: ChildPickerProps) {
  const { eligibilities, startDate, minAge, childId, onChange } = props;
  const navigation = useNavigation();
  const selected = selectChild(eligibilities, childId);
  return (
    <>
      <SectionHeader title="Who's it for?" />
      <RowGroup>
        {eligibilities.map((eligibility) => (
          <CheckRow
            key={eligibility.child.id}
            role="radio"
            label={eligibility.child.firstName}
            description={`Age ${eligibility.age} on ${formatDate(startDate)}`}
            isChecked={eligibility === selected}
            trailing={<EligibilityPill eligibility={eligibility} minAge={minAge} />}
            onPress={() => onChange(eligibility.child.id)}
          />
        ))}
        {eligibilities.length === 0 && (
          <Row
            icon="account-plus-outline"
            title="Add a child"
            subtitle="Then come back to enrol them"
            onPress={() => navigation.navigate('ChildForm')}
          />
        )}
      </RowGroup>
    </>
  );
}
