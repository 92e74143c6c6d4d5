import { useState } from 'react';
import { Button } from '../../../components/Button';
import { RowGroup } from '../../../components/Card';
import { FieldButton } from '../../../components/fields/Field';
import { TextField } from '../../../components/fields/TextField';
import { useFocusChain } from '../../../components/fields/useFocusChain';
import type { FieldProps, InputError } from '../../../components/fields/useForm';
import { Row } from '../../../components/Row';
import { SectionHeader } from '../../../components/SectionHeader';
import { Text } from '../../../components/Text';
import { MoveButtons } from './MoveButtons';

/** A saved skill has an `id`; a new one has a `draftNumber` instead, for React's key. */
export type SkillDraft = { id?: string; draftNumber?: number; name: string };

interface SkillsFieldProps extends FieldProps<SkillDraft[]> {
  getNameError(index: number): InputError | undefined;
}

const MAX_SKILL_COUNT = 40;

const getSkillKey = (skill: SkillDraft) => skill.id ?? `draft-${skill.draftNumber}`;

export function SkillsField({ value, onChange, error, getNameError }: SkillsFieldProps) {
  const skills = value ?? [];
  const [isReordering, setIsReordering] = useState(false);
  const [lastDraftNumber, setLastDraftNumber] = useState(0);
  const getFocusProps = useFocusChain(skills.map(getSkillKey));
  const canAddSkill = skills.length < MAX_SKILL_COUNT;
  // An error is shown and corrected at its text field, which the reordering list does not have.
  if (isReordering && error) setIsReordering(false);

  function addSkill() {
    setLastDraftNumber(lastDraftNumber + 1);
    onChange([...skills, { draftNumber: lastDraftNumber + 1, name: '' }]);
  }

  const reorderLink = {
    label: isReordering ? 'Done' : 'Reorder',
    onPress: () => setIsReordering(!isReordering),
  };
  const header = (
    <SectionHeader title="Skills" link={skills.length > 1 && !error ? reorderLink : undefined} />
  );

  if (isReordering) {
    return (
      <>
        {header}
        <RowGroup>
          {skills.map((skill, index) => {
            const name = skill.name.trim() || 'Unnamed skill';
            return (
              <Row
                key={getSkillKey(skill)}
                title={name}
                actions={
                  <MoveButtons name={name} items={skills} index={index} onReorder={onChange} />
                }
              />
            );
          })}
        </RowGroup>
      </>
    );
  }
  return (
    <>
      {header}
      <Text variant="caption">Coaches tick these off. Renaming a skill keeps its ticks.</Text>
      {skills.map((skill, index) => (
        <TextField
          key={getSkillKey(skill)}
          label={`Skill ${index + 1}`}
          value={skill.name}
          error={error && getNameError(index)}
          autoFocus={skill.name === ''}
          {...getFocusProps(getSkillKey(skill))}
          trailing={
            <FieldButton
              icon="trash-can-outline"
              label={`Remove skill ${index + 1}`}
              onPress={() => onChange(skills.filter((other) => other !== skill))}
            />
          }
          onChange={(name) =>
            onChange(skills.map((other) => (other === skill ? { ...skill, name } : other)))
          }
        />
      ))}
      {canAddSkill && (
        <Button label="Add a skill" icon="plus" variant="subtle" onPress={addSkill} />
      )}
    </>
  );
}
