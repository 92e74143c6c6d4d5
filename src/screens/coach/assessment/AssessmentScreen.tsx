import { useState } from 'react';
import { Button } from '../../../components/Button';
import { RowGroup } from '../../../components/Card';
import { CoachNotes } from '../../../components/cards/CoachNotes';
import { Dialog } from '../../../components/Dialog';
import { CheckRow } from '../../../components/fields/CheckRow';
import { SelectField } from '../../../components/fields/Select';
import { TextField } from '../../../components/fields/TextField';
import { FormScreen } from '../../../components/layout/FormScreen';
import { QueryGate } from '../../../components/layout/QueryGate';
import type { ScreenQuery } from '../../../components/layout/screenQuery';
import { StaleDataBanner } from '../../../components/layout/StaleDataBanner';
import { Meter } from '../../../components/Meter';
import { Pill } from '../../../components/Pill';
import { SectionHeader } from '../../../components/SectionHeader';
import { SummaryCard, SummaryHeader } from '../../../components/SummaryCard';
import { Text } from '../../../components/Text';
import { useToast } from '../../../components/Toast';
import { formatPastDate } from '../../../domain/progress';
import { DISCIPLINE_NAMES, getFullName, joinDetails } from '../../../domain/text';
import type { ScreenProps } from '../../../navigation/types';
import { useAssessmentFormQuery } from '../../../services/api/assessments';
import type { Schema } from '../../../services/api/types';
import { useVenueClock } from '../../../services/api/useVenueClock';
import { activityIcons } from '../../../theme/tokens';
import { SafetyDetailsRow } from '../SafetyDetailsRow';
import { LevelChangeField, listLevelOptions } from './LevelChangeField';
import { useAssessmentForm } from './useAssessmentForm';

const SUBMIT_LABELS = {
  placement: 'Save starting level',
  promotion: 'Save and move up',
  correction: 'Save and change level',
};

type AssessmentEditorProps = ScreenProps<'Assessment'> & {
  record: Schema<'AssessmentForm'>;
  query: ScreenQuery;
};

function AssessmentEditor({ record, query, route, navigation }: AssessmentEditorProps) {
  const { discipline, suggestedLevelId } = route.params;
  const { child } = record;
  const today = useVenueClock().getToday();
  const toast = useToast();
  const [promotedLevelName, setPromotedLevelName] = useState<string | null>(null);

  const { form, level, levelChange, skills, toggleSkill } = useAssessmentForm({
    record,
    suggestedLevelId,
    onSaved(savedChange) {
      if (savedChange?.kind === 'promotion') return setPromotedLevelName(savedChange.levelName);
      toast.showSuccess(`Saved for ${child.firstName}`);
      navigation.goBack();
    },
  });
  const achievedCount = skills.filter(({ isAchieved }) => isAchieved).length;
  const hasLevel = record.currentLevelId !== null;

  return (
    <FormScreen
      eyebrow={joinDetails(DISCIPLINE_NAMES[discipline], `Age ${child.age}`)}
      title={getFullName(child)}
      form={form}
      submitLabel={levelChange ? SUBMIT_LABELS[levelChange.kind] : 'Save assessment'}
    >
      <StaleDataBanner query={query} />
      {level && hasLevel && (
        <SummaryCard tone={discipline} watermark={activityIcons[discipline]}>
          <SummaryHeader
            eyebrow={level.programName}
            title={level.name}
            trailing={
              skills.length > 0 && (
                <Pill tone="accent" label={`${achievedCount} of ${skills.length}`} />
              )
            }
          />
          {skills.length > 0 && <Meter value={achievedCount} max={skills.length} tone="accent" />}
        </SummaryCard>
      )}
      {!hasLevel && (
        <SummaryCard tone={discipline} watermark={activityIcons[discipline]}>
          <SummaryHeader
            eyebrow="First assessment"
            title="No level yet"
            subtitle={`Choose where ${child.firstName} starts.`}
          />
        </SummaryCard>
      )}
      <RowGroup>
        <SafetyDetailsRow child={child} />
      </RowGroup>
      {!hasLevel && (
        <SelectField
          label="Starting level"
          hint="We'll tell the family when you save."
          options={listLevelOptions(record.levels)}
          emptyMessage="The office hasn't set up any levels for this sport yet."
          {...form.getFieldProps('levelId')}
        />
      )}
      {skills.length > 0 && (
        <>
          <SectionHeader title="Skills" />
          <RowGroup>
            {skills.map((skill) => (
              <CheckRow
                key={skill.id}
                label={skill.name}
                isChecked={skill.isAchieved}
                trailing={
                  skill.isAchieved && (
                    <Text variant="caption">
                      {skill.achievedDate ? formatPastDate(skill.achievedDate, today) : 'Today'}
                    </Text>
                  )
                }
                onPress={() => toggleSkill(skill)}
              />
            ))}
          </RowGroup>
        </>
      )}
      {hasLevel && (
        <LevelChangeField
          record={record}
          levelChange={levelChange}
          {...form.getFieldProps('promotedToLevelId')}
        />
      )}
      <TextField
        label="Note"
        hint={`${child.firstName}'s parents can read this note.`}
        placeholder="What went well, and what to work on"
        multiline
        {...form.getFieldProps('note')}
      />
      <CoachNotes title="Earlier notes" notes={record.notes} tone={discipline} />
      {promotedLevelName !== null && (
        <Dialog
          isCelebration
          icon="medal"
          title={`${child.firstName} moved up to ${promotedLevelName}`}
          message={`We've told the family. ${child.firstName} stays in the same class for now.`}
          onClose={navigation.goBack}
        >
          <Button label="Done" onPress={navigation.goBack} />
        </Dialog>
      )}
    </FormScreen>
  );
}

export function AssessmentScreen(props: ScreenProps<'Assessment'>) {
  const { childId, discipline } = props.route.params;
  const query = useAssessmentFormQuery(childId, discipline);
  return (
    <QueryGate eyebrow={DISCIPLINE_NAMES[discipline]} title="Assessment" query={query}>
      {(record) => <AssessmentEditor record={record} query={query} {...props} />}
    </QueryGate>
  );
}
