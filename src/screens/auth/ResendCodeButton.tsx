import { Button } from '../../components/Button';
import { useToast } from '../../components/Toast';
import { hasErrorCode } from '../../services/api/ApiError';
import { useRequestCodeMutation, type CodeRequest } from '../../services/api/auth';
import { getCodeMessage } from '../../services/api/errorMessages';
import { useCountdown } from './useCountdown';

const SEND_INTERVAL_SECONDS = 60;

interface ResendCodeButtonProps extends CodeRequest {
  /** Starts with the wait that follows a code. */
  isJustSent?: boolean;
}

export function ResendCodeButton({ email, purpose, isJustSent = true }: ResendCodeButtonProps) {
  const toast = useToast();
  const requestMutation = useRequestCodeMutation();
  const { remainingSeconds, start } = useCountdown(SEND_INTERVAL_SECONDS, isJustSent);

  async function resendCode() {
    try {
      const isSent = await requestMutation.mutateAsync({ email, purpose });
      if (!isSent) return toast.showError(getCodeMessage('code_recently_sent'));
      start();
      toast.showSuccess('A new code is on its way');
    } catch (error) {
      toast.showError(hasErrorCode(error, 'validation_failed') ? 'Enter your email first.' : error);
    }
  }

  return (
    <Button
      label={remainingSeconds > 0 ? `Send a new code in ${remainingSeconds} s` : 'Send a new code'}
      variant="secondary"
      size="small"
      icon="email-fast-outline"
      isDisabled={remainingSeconds > 0}
      isLoading={requestMutation.isPending}
      onPress={() => void resendCode()}
    />
  );
}
