import { View } from 'react-native';
import { useFocusChain } from '../../../components/fields/useFocusChain';
import { useForm } from '../../../components/fields/useForm';
import { FormScreen } from '../../../components/layout/FormScreen';
import { LinkButton } from '../../../components/LinkButton';
import { useOpenUrl } from '../../../components/useOpenUrl';
import type { ScreenProps } from '../../../navigation/types';
import { getPageUrl } from '../../../services/api/account';
import { useSignUpMutation, type Credentials } from '../../../services/api/auth';
import { EmailField } from '../EmailField';
import { IntroCard } from '../IntroCard';
import { NewPasswordField } from '../NewPasswordField';

export function SignUpScreen({ navigation, route }: ScreenProps<'SignUp'>) {
  const openUrl = useOpenUrl();
  const form = useForm<Credentials>({
    initialValues: { email: route.params.email, password: '' },
    submit: useSignUpMutation().mutateAsync,
  });
  const getFocusProps = useFocusChain(['email', 'password'], form.submit);

  return (
    <FormScreen eyebrow="New here" title="Create an account" form={form} submitLabel="Sign up">
      <IntroCard
        icon="account-heart-outline"
        title="One family account"
        message="Enrol your children, pay and follow their progress."
      />
      <EmailField
        textContentType="username"
        hint="We'll email you a code to confirm it."
        {...form.getFieldProps('email')}
        {...getFocusProps('email')}
      />
      <NewPasswordField
        label="Password"
        {...form.getFieldProps('password')}
        {...getFocusProps('password')}
      />
      <View>
        <LinkButton
          prefix="Joining the staff?"
          label="Accept your invitation"
          onPress={() =>
            navigation.navigate('AcceptInvitation', { email: form.values.email ?? '' })
          }
        />
        <LinkButton
          prefix="Read our"
          label="privacy policy"
          onPress={() => openUrl(getPageUrl('/privacy'))}
        />
      </View>
    </FormScreen>
  );
}
