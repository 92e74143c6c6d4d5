import { useNavigation } from '@react-navigation/native';
import { TextField } from '../../../components/fields/TextField';
import { useForm } from '../../../components/fields/useForm';
import { FormScreen } from '../../../components/layout/FormScreen';
import { QueryGate } from '../../../components/layout/QueryGate';
import { useToast } from '../../../components/Toast';
import type { ScreenProps } from '../../../navigation/types';
import {
  useArchiveLevelMutation,
  useEditableProgramQuery,
  useSaveLevelMutation,
} from '../../../services/api/adminPrograms';
import type { Schema } from '../../../services/api/types';
import { ArchiveButton } from '../ArchiveButton';
import { SkillsField, type SkillDraft } from './SkillsField';

function LevelArchiveButton({ level }: { level: Schema<'AdminLevel'> }) {
  return (
    <ArchiveButton
      recordName="level"
      isArchived={level.isArchived}
      effect="Children at this level keep it, but nobody can be moved to it."
      mutation={useArchiveLevelMutation(level.id)}
    />
  );
}

function LevelForm({ program, levelId }: { program: Schema<'AdminProgram'>; levelId?: string }) {
  const navigation = useNavigation();
  const toast = useToast();
  const level = program.levels.find(({ id }) => id === levelId);
  const mutation = useSaveLevelMutation(program.id, levelId);
  const form = useForm<{ name: string; skills: SkillDraft[] }>({
    initialValues: { name: level?.name ?? '', skills: level?.skills ?? [] },
    submit: mutation.mutateAsync,
    onSuccess() {
      toast.showSuccess('Level saved');
      navigation.goBack();
    },
  });

  return (
    <FormScreen
      eyebrow={program.name}
      title={level ? 'Edit level' : 'New level'}
      form={form}
      submitLabel="Save level"
    >
      <TextField label="Name" placeholder="Such as Junior" {...form.getFieldProps('name')} />
      <SkillsField
        getNameError={(index) => form.getError(`skills.${index}.name`)}
        {...form.getFieldProps('skills')}
      />
      {level && <LevelArchiveButton level={level} />}
    </FormScreen>
  );
}

export function LevelEditorScreen({ route }: ScreenProps<'LevelEditor'>) {
  const { programId, levelId } = route.params;
  return (
    <QueryGate
      query={useEditableProgramQuery(programId)}
      title={levelId ? 'Edit level' : 'New level'}
    >
      {(program) => <LevelForm program={program} levelId={levelId} />}
    </QueryGate>
  );
}
