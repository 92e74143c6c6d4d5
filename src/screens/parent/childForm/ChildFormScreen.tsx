import { useNavigation } from '@react-navigation/native';
import { Avatar } from '../../../components/Avatar';
import { useForm } from '../../../components/fields/useForm';
import { FormScreen } from '../../../components/layout/FormScreen';
import { QueryGate } from '../../../components/layout/QueryGate';
import { useToast } from '../../../components/Toast';
import { getFullName } from '../../../domain/text';
import { useOpenTab } from '../../../navigation/tabs';
import type { ScreenProps } from '../../../navigation/types';
import {
  useAddChildMutation,
  useChildDetailsQuery,
  useUpdateChildMutation,
} from '../../../services/api/childDetails';
import type { Schema } from '../../../services/api/types';
import { ChildFields, NEW_CHILD_VALUES } from './ChildFields';
import { DeleteChildButton } from './DeleteChildButton';

const EDIT_HEADER = { eyebrow: 'Children', title: 'Edit details' };

function AddChildForm() {
  const navigation = useNavigation();
  const toast = useToast();
  const form = useForm<Schema<'ChildInput'>>({
    initialValues: NEW_CHILD_VALUES,
    submit: useAddChildMutation().mutateAsync,
    onSuccess(_, { firstName }) {
      toast.showSuccess(`${firstName.trim()} has been added`);
      navigation.goBack();
    },
  });

  return (
    <FormScreen eyebrow="Children" title="Add a child" form={form} submitLabel="Add child">
      <ChildFields form={form} />
    </FormScreen>
  );
}

function EditChildForm({ child }: { child: Schema<'Child'> & { medicalNotes: string | null } }) {
  const navigation = useNavigation();
  const openTab = useOpenTab();
  const toast = useToast();
  const { firstName, lastName, dob, swimmingAbility, medicalNotes } = child;
  const form = useForm<Schema<'ChildInput'>>({
    initialValues: { firstName, lastName, dob, swimmingAbility, medicalNotes: medicalNotes ?? '' },
    submit: useUpdateChildMutation(child.id).mutateAsync,
    onSuccess() {
      toast.showSuccess('Details saved');
      navigation.goBack();
    },
  });

  return (
    <FormScreen
      {...EDIT_HEADER}
      actions={<Avatar name={getFullName(child)} size="medium" />}
      form={form}
      submitLabel="Save"
    >
      <ChildFields form={form} />
      <DeleteChildButton
        child={child}
        onDeleted={() => {
          form.markSaved();
          openTab('Children');
        }}
      />
    </FormScreen>
  );
}

function EditChildLoader({ childId }: { childId: string }) {
  return (
    <QueryGate {...EDIT_HEADER} query={useChildDetailsQuery(childId)}>
      {(child) => <EditChildForm child={child} />}
    </QueryGate>
  );
}

export function ChildFormScreen({ route }: ScreenProps<'ChildForm'>) {
  const childId = route.params?.childId;
  return childId ? <EditChildLoader childId={childId} /> : <AddChildForm />;
}
