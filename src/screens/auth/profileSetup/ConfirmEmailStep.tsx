import { useState } from 'react';
import { Button } from '../../../components/Button';
import { FormSheet } from '../../../components/fields/FormSheet';
import { useForm } from '../../../components/fields/useForm';
import { useConfirmEmailMutation, useCorrectEmailMutation } from '../../../services/api/auth';
import { useProfile } from '../../../services/api/profile';
import { CodeField } from '../CodeField';
import { EmailField } from '../EmailField';
import { CodeSentCard } from '../IntroCard';
import { ResendCodeButton } from '../ResendCodeButton';
import { SetupStepScreen } from './SetupStepScreen';

function CorrectEmailSheet({ email, onClose }: { email: string; onClose(): void }) {
  const form = useForm<{ email: string }>({
    initialValues: { email },
    submit: useCorrectEmailMutation().mutateAsync,
    onSuccess: onClose,
  });
  return (
    <FormSheet title="Change your email" form={form} submitLabel="Send code" onClose={onClose}>
      <EmailField
        hint="We'll send a new code to this address."
        returnKeyType="send"
        onSubmitEditing={form.submit}
        {...form.getFieldProps('email')}
      />
    </FormSheet>
  );
}

export function ConfirmEmailStep() {
  const { email } = useProfile();
  const [isCorrecting, setIsCorrecting] = useState(false);
  const form = useForm<{ code: string }>({
    initialValues: { code: '' },
    submit: useConfirmEmailMutation().mutateAsync,
  });

  return (
    <SetupStepScreen stepNumber={1} title="Confirm your email" form={form} submitLabel="Continue">
      <CodeSentCard email={email}>
        <Button
          label="Wrong address? Change it"
          variant="panel"
          size="small"
          onPress={() => setIsCorrecting(true)}
        />
      </CodeSentCard>
      <CodeField onSubmitEditing={form.submit} {...form.getFieldProps('code')} />
      <ResendCodeButton key={email} email={email} purpose="confirm_email" />
      {isCorrecting && <CorrectEmailSheet email={email} onClose={() => setIsCorrecting(false)} />}
    </SetupStepScreen>
  );
}
