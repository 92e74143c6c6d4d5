import { useNavigation } from '@react-navigation/native';
import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { OnlineButton } from '../../../components/OnlineButton';
import { Text } from '../../../components/Text';
import { useToast } from '../../../components/Toast';
import { useJoinWaitlistMutation, type EnrolmentTarget } from '../../../services/api/enrolments';
import { getCodeMessage } from '../../../services/api/errorMessages';
import type { Schema } from '../../../services/api/types';

interface JoinWaitlistButtonProps {
  target: EnrolmentTarget;
  onJoined(enrolmentId: string): void;
}

function JoinWaitlistButton({ target, onJoined }: JoinWaitlistButtonProps) {
  const toast = useToast();
  const mutation = useJoinWaitlistMutation();

  const joinWaitlist = () =>
    mutation.mutate(target, {
      onSuccess: ({ id }) => onJoined(id),
      onError: toast.showError,
    });

  return (
    <>
      <Text variant="caption" className="text-center">
        You pay nothing unless you accept a spot.
      </Text>
      <OnlineButton
        label="Join waitlist"
        offlineReason="You're offline. Reconnect to join the waitlist."
        isLoading={mutation.isPending}
        onPress={joinWaitlist}
      />
    </>
  );
}

interface EnrolmentActionProps {
  eligibility: Schema<'ChildEligibility'>;
  target: EnrolmentTarget;
  /** By default, the result opens over the current screen. */
  onWaitlisted?(enrolmentId: string): void;
}

/** The footer for what the server allows one child to do with a class or camp. */
export function EnrolmentAction({ eligibility, target, onWaitlisted }: EnrolmentActionProps) {
  const navigation = useNavigation();
  const { child, action, refusal, enrolment } = eligibility;

  if (enrolment) {
    const isOffer = action === 'accept_offer';
    return (
      <Button
        label={isOffer ? 'View offer' : 'View enrolment'}
        variant={isOffer ? 'primary' : 'secondary'}
        onPress={() =>
          navigation.navigate('EnrolmentDetail', { enrolmentId: enrolment.id }, { pop: true })
        }
      />
    );
  }
  if (action === 'join_waitlist') {
    const openResult = (enrolmentId: string) =>
      navigation.navigate('EnrolmentResult', { enrolmentId });
    return <JoinWaitlistButton target={target} onJoined={onWaitlisted ?? openResult} />;
  }
  return (
    <>
      {refusal && <Banner tone="warning" title={getCodeMessage(refusal.code, refusal)} />}
      <OnlineButton
        label={`Enrol ${child.firstName}`}
        offlineReason="You're offline. Reconnect to enrol."
        isDisabled={action !== 'enrol'}
        onPress={() => navigation.navigate('EnrolConfirm', target)}
      />
    </>
  );
}
