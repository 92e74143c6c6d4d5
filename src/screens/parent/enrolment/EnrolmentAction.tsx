import { useNavigation } from '@react-navigation/native';
import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { OnlineButton } from '../../../components/OnlineButton';
import { Text } from '../../../components/Text';
import { useToast } from '../../../components/Toast';
import { useJoinWaitlistMutation, type EnrolmentTarget } from '../../../services/api/enrolments';
import { getCodeMessage } from '../../../services/api/errorMessages';
import type { Schema } from '../../../services/api/types';

function JoinWaitlistButton({ target }: { target: EnrolmentTarget }) {
  const navigation = useNavigation();
  const toast = useToast();
  const mutation = useJoinWaitlistMutation();

  const joinWaitlist = () =>
    mutation.mutate(target, {
      onSuccess: ({ id }) => navigation.navigate('EnrolmentResult', { enrolmentId: id }),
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
}

/** The footer for what the server allows one child to do with a class or camp. */
export function EnrolmentAction({ eligibility, target }: EnrolmentActionProps) {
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
  if (action === 'join_waitlist') return <JoinWaitlistButton target={target} />;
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
