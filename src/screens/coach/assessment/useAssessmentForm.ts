import { useRef } from 'react';
import { useForm, type Draft } from '../../../components/fields/useForm';
import { useDevice } from '../../../contexts/DeviceContext';
import { useRecordAssessmentMutation } from '../../../services/api/assessments';
import type { Schema } from '../../../services/api/types';

export interface AssessmentValues {
  /** The starting level of a child who has none. */
  levelId: string;
  /** Only the skills that the coach has changed. */
  isAchievedBySkillId: Record<string, boolean>;
  note: string;
  promotedToLevelId: string | null;
}

export type LevelChange = { kind: 'placement' | 'promotion' | 'correction'; levelName: string };

function getLevelChange(
  { levels, currentLevelId }: Schema<'AssessmentForm'>,
  newLevelId: string | null,
): LevelChange | null {
  const newIndex = levels.findIndex(({ id }) => id === newLevelId);
  const levelName = levels[newIndex]?.name;
  if (levelName === undefined || newLevelId === currentLevelId) return null;
  if (currentLevelId === null) return { kind: 'placement', levelName };
  const currentIndex = levels.findIndex(({ id }) => id === currentLevelId);
  return { kind: newIndex > currentIndex ? 'promotion' : 'correction', levelName };
}

/** The stored `record` with the coach's unsaved `values` applied. */
function applyValues(record: Schema<'AssessmentForm'>, values: Draft<AssessmentValues>) {
  const levelId = record.currentLevelId ?? values.levelId;
  const level = record.levels.find(({ id }) => id === levelId);
  const skills = (level?.skills ?? []).map((skill) => {
    const change = values.isAchievedBySkillId?.[skill.id];
    return {
      ...skill,
      isChanged: change !== undefined,
      isAchieved: change ?? skill.achievedDate !== null,
    };
  });
  return {
    level,
    skills,
    levelChange: getLevelChange(record, values.promotedToLevelId ?? levelId),
  };
}

type Skill = ReturnType<typeof applyValues>['skills'][number];

interface AssessmentFormOptions {
  record: Schema<'AssessmentForm'>;
  suggestedLevelId?: string;
  onSaved(levelChange: LevelChange | null): void;
}

export function useAssessmentForm({ record, suggestedLevelId, onSaved }: AssessmentFormOptions) {
  const { createUuid } = useDevice();
  const mutation = useRecordAssessmentMutation(record.child.id);
  // A retry of unchanged values reuses its ID, so that a lost response stores nothing twice.
  const attemptRef = useRef<{ values: AssessmentValues; id: string }>(null);

  const form = useForm<AssessmentValues>({
    initialValues: {
      levelId: record.levels.find(({ id }) => id === suggestedLevelId)?.id ?? null,
      isAchievedBySkillId: {},
      note: '',
      promotedToLevelId: null,
    },
    submit: (values) => {
      if (attemptRef.current?.values !== values) attemptRef.current = { values, id: createUuid() };
      return mutation.mutateAsync({
        id: attemptRef.current.id,
        levelId: record.currentLevelId ?? values.levelId,
        skills: applyValues(record, values)
          .skills.filter(({ isChanged }) => isChanged)
          .map(({ id, isAchieved }) => ({ skillId: id, isAchieved })),
        note: values.note,
        promotedToLevelId: values.promotedToLevelId,
      });
    },
    onSuccess: (_result, values) => onSaved(applyValues(record, values).levelChange),
  });

  function toggleSkill({ id, isChanged, isAchieved }: Skill): void {
    const changes = { ...form.values.isAchievedBySkillId, [id]: !isAchieved };
    if (isChanged) delete changes[id];
    form.setValue('isAchievedBySkillId', changes);
  }

  return { form, toggleSkill, ...applyValues(record, form.values) };
}
