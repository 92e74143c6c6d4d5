import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { ErrorBanner } from '../../../components/ErrorBanner';
import { TextField } from '../../../components/fields/TextField';
import { useFocusChain } from '../../../components/fields/useFocusChain';
import { useForm } from '../../../components/fields/useForm';
import { LinkButton } from '../../../components/LinkButton';
import { Text } from '../../../components/Text';
import { useSession } from '../../../contexts/SessionContext';
import type { ScreenProps } from '../../../navigation/types';
import { usePasswordSignInMutation, type Credentials } from '../../../services/api/auth';
import { EmailField } from '../EmailField';
import { SignInLayout } from './SignInLayout';

export function SignInScreen({ navigation }: ScreenProps<'SignIn'>) {
  const { state } = useSession();
  const form = useForm<Credentials>({
    initialValues: { email: '', password: '' },
    submit: usePasswordSignInMutation().mutateAsync,
  });
  const getFocusProps = useFocusChain(['email', 'password'], form.submit);
  const email = form.values.email ?? '';

  return (
    <SignInLayout>
      <Text role="heading" variant="stackTitle">
        Sign in
      </Text>
      {state.status === 'signed_out' && state.hasExpired && (
        <Banner title="You've been signed out. Please sign in again." />
      )}
      <EmailField
        textContentType="username"
        {...form.getFieldProps('email')}
        {...getFocusProps('email')}
      />
      <TextField
        label="Password"
        kind="password"
        icon="lock-outline"
        placeholder="Your password"
        {...form.getFieldProps('password')}
        {...getFocusProps('password')}
      />
      <LinkButton
        label="Forgot your password?"
        className="-my-3 self-end"
        onPress={() => navigation.navigate('RequestCode', { purpose: 'reset_password', email })}
      />
      <ErrorBanner error={form.submitError} />
      <Button label="Sign in" isLoading={form.isSubmitting} onPress={form.submit} />
      <Button
        label="Email me a code"
        variant="secondary"
        icon="email-fast-outline"
        onPress={() => navigation.navigate('RequestCode', { purpose: 'sign_in', email })}
      />
      <LinkButton
        prefix="New here?"
        label="Create an account"
        className="-mt-1.5"
        onPress={() => navigation.navigate('SignUp', { email })}
      />
    </SignInLayout>
  );
}
