import { useFocusChain } from '../../../components/fields/useFocusChain';
import { useForm } from '../../../components/fields/useForm';
import { FormScreen } from '../../../components/layout/FormScreen';
import type { ScreenProps } from '../../../navigation/types';
import { useResetPasswordMutation, type PasswordReset } from '../../../services/api/auth';
import { CodeField } from '../CodeField';
import { EmailField } from '../EmailField';
import { IntroCard } from '../IntroCard';
import { NewPasswordField } from '../NewPasswordField';
import { ResendCodeButton } from '../ResendCodeButton';

export function AcceptInvitationScreen({ route }: ScreenProps<'AcceptInvitation'>) {
  const form = useForm<PasswordReset>({
    initialValues: { email: route.params.email, code: '', password: '' },
    submit: useResetPasswordMutation().mutateAsync,
  });
  const getFocusProps = useFocusChain(['email', 'code', 'password'], form.submit);

  return (
    <FormScreen eyebrow="Staff" title="Your invitation" form={form} submitLabel="Accept invitation">
      <IntroCard
        icon="whistle-outline"
        title="Welcome to the team"
        message="Enter the code from your invitation, or send a new one."
      />
      <EmailField
        textContentType="username"
        {...form.getFieldProps('email')}
        {...getFocusProps('email')}
      />
      <CodeField {...form.getFieldProps('code')} {...getFocusProps('code')} />
      <ResendCodeButton
        email={form.values.email ?? ''}
        purpose="confirm_email"
        isJustSent={false}
      />
      <NewPasswordField
        label="Choose a password"
        {...form.getFieldProps('password')}
        {...getFocusProps('password')}
      />
    </FormScreen>
  );
}
