import { useNavigation } from '@react-navigation/native';
import type { PropsWithChildren } from 'react';
import { View } from 'react-native';
import { confirmDiscard, type FormFooterProps } from '../../../components/fields/FormFooter';
import { IconButton } from '../../../components/IconButton';
import { FormScreen } from '../../../components/layout/FormScreen';
import { LinkButton } from '../../../components/LinkButton';
import { useProfile } from '../../../services/api/profile';
import { useSignOut } from '../../common/account/useSignOut';

const STEP_NUMBERS = [1, 2, 3];

interface SetupStepScreenProps extends PropsWithChildren, FormFooterProps {
  stepNumber: number;
  title: string;
}

export function SetupStepScreen({ stepNumber, children, ...screen }: SetupStepScreenProps) {
  const navigation = useNavigation();
  const signOut = useSignOut();
  // Staff arrive with a confirmed email and need no child, which leaves a single step.
  const hasSteps = useProfile().role === 'parent';

  async function requestSignOut() {
    if (!screen.form.isDirty || (await confirmDiscard())) signOut();
  }

  return (
    <FormScreen
      {...screen}
      eyebrow={hasSteps ? `Step ${stepNumber} of ${STEP_NUMBERS.length}` : 'One last step'}
      actions={<IconButton icon="logout" label="Sign out" onPress={() => void requestSignOut()} />}
    >
      {hasSteps && (
        <View aria-hidden className="flex-row gap-1.5">
          {STEP_NUMBERS.map((number) => (
            <View
              key={number}
              className={`h-1.5 flex-1 rounded-full ${number <= stepNumber ? 'bg-link' : 'bg-line'}`}
            />
          ))}
        </View>
      )}
      {children}
      <LinkButton
        prefix="Changed your mind?"
        label="Delete account"
        onPress={() => navigation.navigate('DeleteAccount')}
      />
    </FormScreen>
  );
}
