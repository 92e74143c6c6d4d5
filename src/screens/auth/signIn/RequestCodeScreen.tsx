import { useForm } from '../../../components/fields/useForm';
import { FormScreen } from '../../../components/layout/FormScreen';
import type { ScreenProps } from '../../../navigation/types';
import { useRequestCodeMutation } from '../../../services/api/auth';
import { EmailField } from '../EmailField';
import { IntroCard } from '../IntroCard';

const PURPOSES = {
  sign_in: {
    title: 'Email me a code',
    intro: {
      icon: 'email-fast-outline',
      title: 'No password needed',
      message: "We'll email you six digits that sign you in.",
    },
    nextScreen: 'CodeSignIn',
  },
  reset_password: {
    title: 'Reset password',
    intro: {
      icon: 'lock-reset',
      title: 'Forgot your password?',
      message: "We'll email you a code so that you can choose a new one.",
    },
    nextScreen: 'ResetPassword',
  },
} as const;

export function RequestCodeScreen({ navigation, route }: ScreenProps<'RequestCode'>) {
  const { purpose } = route.params;
  const { title, intro, nextScreen } = PURPOSES[purpose];
  const requestMutation = useRequestCodeMutation();
  const form = useForm<{ email: string }>({
    initialValues: { email: route.params.email },
    submit: ({ email }) => requestMutation.mutateAsync({ email, purpose }),
    onSuccess: (_, { email }) => navigation.navigate(nextScreen, { email: email.trim() }),
  });

  return (
    <FormScreen eyebrow="Sign in" title={title} form={form} submitLabel="Send code">
      <IntroCard {...intro} />
      <EmailField
        autoFocus={route.params.email === ''}
        returnKeyType="send"
        onSubmitEditing={form.submit}
        {...form.getFieldProps('email')}
      />
    </FormScreen>
  );
}
