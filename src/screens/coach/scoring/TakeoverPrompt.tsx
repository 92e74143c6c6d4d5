import { Banner } from '../../../components/Banner';
import { requestConfirmation } from '../../../components/confirm';
import { ErrorBanner } from '../../../components/ErrorBanner';
import { OnlineButton } from '../../../components/OnlineButton';
import type { ScoringLog } from '../../../domain/scoringLog';
import { useTakeOverScoringMutation } from '../../../services/api/scoring';
import { LiveScoreCard } from '../../common/match/LiveScoreCard';

export function TakeoverPrompt({ log, deviceId }: { log: ScoringLog; deviceId: string }) {
  const mutation = useTakeOverScoringMutation(log.match.id);

  async function takeOverScoring() {
    const isConfirmed = await requestConfirmation({
      icon: 'cellphone-arrow-down',
      title: 'Score on this phone?',
      message: "The other phone stops scoring. Events that it hasn't sent yet will still arrive.",
      confirmLabel: 'Take over',
    });
    if (isConfirmed) mutation.mutate(deviceId);
  }

  return (
    <>
      <LiveScoreCard log={log} />
      <Banner
        icon="cellphone"
        title={`${log.scorer?.fullName ?? 'Someone'} is scoring on another phone`}
        message="One phone scores a match at a time."
      />
      <ErrorBanner error={mutation.error} />
      <OnlineButton
        label="Take over scoring"
        isLoading={mutation.isPending}
        onPress={() => void takeOverScoring()}
      />
    </>
  );
}
