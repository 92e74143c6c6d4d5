import { useForm } from '../../../components/fields/useForm';
import { Text } from '../../../components/Text';
import { useAddChildMutation } from '../../../services/api/childDetails';
import type { Schema } from '../../../services/api/types';
import { ChildFields, NEW_CHILD_VALUES } from '../../parent/childForm/ChildFields';
import { SetupStepScreen } from './SetupStepScreen';

export function FirstChildStep() {
  const form = useForm<Schema<'ChildInput'>>({
    initialValues: NEW_CHILD_VALUES,
    submit: useAddChildMutation().mutateAsync,
  });

  return (
    <SetupStepScreen stepNumber={3} title="Add your child" form={form} submitLabel="Finish">
      <Text>You can add brothers and sisters later.</Text>
      <ChildFields form={form} />
    </SetupStepScreen>
  );
}
