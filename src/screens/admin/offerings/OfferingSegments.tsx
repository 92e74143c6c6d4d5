import { useState, type ReactNode } from 'react';
import { SegmentedControl } from '../../../components/SegmentedControl';
import type { Tone } from '../../../theme/tokens';
import { RosterList, Waitlist } from './EnrolmentLists';
import type { OfferingDetail } from './offerings';

interface OfferingSegmentsProps {
  offering: OfferingDetail;
  tone: Tone;
  /** They follow the roster and the waitlist. */
  otherSegments: { label: string; content: ReactNode }[];
}

export function OfferingSegments({ offering, tone, otherSegments }: OfferingSegmentsProps) {
  const [selectedLabel, setSelectedLabel] = useState('Roster');
  const segments = [
    { label: 'Roster', content: <RosterList enrolments={offering.roster} tone={tone} /> },
    { label: 'Waitlist', content: <Waitlist enrolments={offering.waitlist} tone={tone} /> },
    ...otherSegments,
  ];
  return (
    <>
      <SegmentedControl
        options={segments.map(({ label }) => ({ value: label, label }))}
        value={selectedLabel}
        onChange={setSelectedLabel}
      />
      {segments.find(({ label }) => label === selectedLabel)?.content}
    </>
  );
}
