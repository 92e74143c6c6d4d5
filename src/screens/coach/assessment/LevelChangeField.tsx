import { useState } from 'react';
import { Banner } from '../../../components/Banner';
import { RowGroup } from '../../../components/Card';
import { CheckRow } from '../../../components/fields/CheckRow';
import { OptionSheet } from '../../../components/fields/Select';
import { getInputErrorMessage, type FieldProps } from '../../../components/fields/useForm';
import { SectionHeader } from '../../../components/SectionHeader';
import { Text } from '../../../components/Text';
import { joinDetails } from '../../../domain/text';
import type { Schema } from '../../../services/api/types';
import type { LevelChange } from './useAssessmentForm';

export function listLevelOptions(
  levels: Schema<'AssessmentLevel'>[],
  currentLevelId?: string | null,
) {
  return levels.map(({ id, name, programName }) => ({
    value: id,
    label: name,
    description: joinDetails(programName, id === currentLevelId && 'Current level'),
  }));
}

interface LevelChangeFieldProps extends FieldProps<string | null> {
  record: Schema<'AssessmentForm'>;
  /** The change that `value` would make. */
  levelChange: LevelChange | null;
}

/** Offers the next level with one tap, and any other level through a sheet. */
export function LevelChangeField({
  record,
  levelChange,
  value,
  onChange,
  error,
}: LevelChangeFieldProps) {
  const { child, levels, currentLevelId, nextLevelId } = record;
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const offeredLevelName =
    levelChange?.levelName ?? levels.find(({ id }) => id === nextLevelId)?.name;

  return (
    <>
      <SectionHeader
        title="Level"
        link={{ label: 'Choose another', onPress: () => setIsSheetOpen(true) }}
      />
      <RowGroup>
        {offeredLevelName === undefined ? (
          <Text className="py-3">{child.firstName} is at the highest level.</Text>
        ) : (
          <CheckRow
            label={`${levelChange?.kind === 'correction' ? 'Change' : 'Move up'} to ${offeredLevelName}`}
            description={`${child.firstName} stays in this class, and we tell the family.`}
            isChecked={levelChange !== null}
            onPress={() => onChange(levelChange ? null : nextLevelId)}
          />
        )}
      </RowGroup>
      {error && <Banner tone="danger" title={getInputErrorMessage(error)} />}
      {isSheetOpen && (
        <OptionSheet
          label={`${child.firstName}'s level`}
          options={listLevelOptions(levels, currentLevelId)}
          value={value ?? currentLevelId}
          onChange={(levelId) => onChange(levelId === currentLevelId ? null : levelId)}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
