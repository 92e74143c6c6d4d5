import { useFocusChain } from '../../../components/fields/useFocusChain';
import { useForm } from '../../../components/fields/useForm';
import { FormScreen } from '../../../components/layout/FormScreen';
import type { ScreenProps } from '../../../navigation/types';
import { useResetPasswordMutation } from '../../../services/api/auth';
import { CodeField } from '../CodeField';
import { CodeSentCard } from '../IntroCard';
import { NewPasswordField } from '../NewPasswordField';
import { ResendCodeButton } from '../ResendCodeButton';

export function ResetPasswordScreen({ route }: ScreenProps<'ResetPassword'>) {
  const { email } = route.params;
  const resetMutation = useResetPasswordMutation();
  const form = useForm<{ code: string; password: string }>({
    initialValues: { code: '', password: '' },
    submit: (values) => resetMutation.mutateAsync({ ...values, email }),
  });
  const getFocusProps = useFocusChain(['code', 'password'], form.submit);

  return (
    <FormScreen eyebrow="Sign in" title="Reset password" form={form} submitLabel="Save and sign in">
      <CodeSentCard email={email} />
      <CodeField autoFocus {...form.getFieldProps('code')} {...getFocusProps('code')} />
      <ResendCodeButton email={email} purpose="reset_password" />
      <NewPasswordField
        label="New password"
        {...form.getFieldProps('password')}
        {...getFocusProps('password')}
      />
    </FormScreen>
  );
}
