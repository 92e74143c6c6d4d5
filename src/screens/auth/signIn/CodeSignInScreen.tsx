import { useForm } from '../../../components/fields/useForm';
import { FormScreen } from '../../../components/layout/FormScreen';
import type { ScreenProps } from '../../../navigation/types';
import { useCodeSignInMutation } from '../../../services/api/auth';
import { CodeField } from '../CodeField';
import { CodeSentCard } from '../IntroCard';
import { ResendCodeButton } from '../ResendCodeButton';

export function CodeSignInScreen({ route }: ScreenProps<'CodeSignIn'>) {
  const { email } = route.params;
  const signInMutation = useCodeSignInMutation();
  const form = useForm<{ code: string }>({
    initialValues: { code: '' },
    submit: ({ code }) => signInMutation.mutateAsync({ email, code }),
  });

  return (
    <FormScreen eyebrow="Sign in" title="Enter your code" form={form} submitLabel="Sign in">
      <CodeSentCard email={email} />
      <CodeField autoFocus onSubmitEditing={form.submit} {...form.getFieldProps('code')} />
      <ResendCodeButton email={email} purpose="sign_in" />
    </FormScreen>
  );
}
