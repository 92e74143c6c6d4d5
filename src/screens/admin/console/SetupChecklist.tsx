import { useNavigation } from '@react-navigation/native';
import { Button } from '../../../components/Button';
import { RowGroup } from '../../../components/Card';
import type { IconName } from '../../../components/Icon';
import { Meter } from '../../../components/Meter';
import { Row } from '../../../components/Row';
import { SummaryCard, SummaryHeader } from '../../../components/SummaryCard';
import type { Schema } from '../../../services/api/types';

type StepName = Schema<'ConsoleSetupStep'>;

interface SetupStep {
  name: StepName;
  icon: IconName;
  title: string;
  subtitle: string;
  actionLabel: string;
}

const STEPS: SetupStep[] = [
  {
    name: 'settings',
    icon: 'school-outline',
    title: 'School details',
    subtitle: 'Name, venue, contact and ABN',
    actionLabel: 'Enter school details',
  },
  {
    name: 'term',
    icon: 'calendar-range',
    title: 'First term',
    subtitle: 'Its dates and closed days',
    actionLabel: 'Add a term',
  },
  {
    name: 'program',
    icon: 'stairs-up',
    title: 'First program',
    subtitle: 'With its levels and skills',
    actionLabel: 'Add a program',
  },
  {
    name: 'coach',
    icon: 'whistle-outline',
    title: 'First coach',
    subtitle: 'Invited by email',
    actionLabel: 'Invite a coach',
  },
  {
    name: 'class',
    icon: 'calendar-clock',
    title: 'First class',
    subtitle: 'Then families can enrol',
    actionLabel: 'Add a class',
  },
];

interface SetupChecklistProps {
  missingSteps: StepName[];
  termId: string | undefined;
}

export function SetupChecklist({ missingSteps, termId }: SetupChecklistProps) {
  const navigation = useNavigation();
  const completedCount = STEPS.length - missingSteps.length;
  const nextStep = STEPS.find(({ name }) => missingSteps.includes(name));
  const openStep: Record<StepName, () => void> = {
    settings: () => navigation.navigate('SchoolSettings'),
    term: () => navigation.navigate('TermEditor', {}),
    program: () => navigation.navigate('ProgramEditor', {}),
    coach: () => navigation.navigate('Staff'),
    class: () => navigation.navigate('ClassEditor', { termId }),
  };

  return (
    <>
      <SummaryCard tone="brand" watermark="flag-checkered">
        <SummaryHeader eyebrow={`${completedCount} of ${STEPS.length} done`} title="Get set up" />
        <Meter value={completedCount} max={STEPS.length} tone="accent" />
        {nextStep && <Button label={nextStep.actionLabel} onPress={openStep[nextStep.name]} />}
      </SummaryCard>
      <RowGroup>
        {STEPS.map(({ name, icon, title, subtitle }) =>
          missingSteps.includes(name) ? (
            <Row
              key={name}
              icon={icon}
              tone={name === nextStep?.name ? 'brand' : 'neutral'}
              title={title}
              subtitle={subtitle}
              onPress={openStep[name]}
            />
          ) : (
            <Row key={name} icon="check" tone="success" title={title} subtitle="Done" />
          ),
        )}
      </RowGroup>
    </>
  );
}
