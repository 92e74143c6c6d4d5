import { Avatar } from '../../../components/Avatar';
import { InboxButton } from '../../../components/HeaderButtons';
import { QueryScreen } from '../../../components/layout/QueryScreen';
import { SectionHeader } from '../../../components/SectionHeader';
import { useConsoleQuery } from '../../../services/api/console';
import { useProfile } from '../../../services/api/profile';
import { ConsoleTiles } from './ConsoleTiles';
import { FailedPaymentsRow } from './FailedPaymentsRow';
import { SetupChecklist } from './SetupChecklist';
import { TermSummaryCard } from './TermSummaryCard';

export function ConsoleScreen() {
  const profile = useProfile();
  const query = useConsoleQuery();

  return (
    <QueryScreen
      query={query}
      eyebrow={profile.schoolName || 'Welcome'}
      title="Console"
      actions={
        <>
          <InboxButton />
          <Avatar name={profile.fullName} size="large" />
        </>
      }
    >
      {(summary) => (
        <>
          {summary.missingSetupSteps.length > 0 ? (
            <>
              <SetupChecklist missingSteps={summary.missingSetupSteps} termId={summary.term?.id} />
              <SectionHeader title="Everything else" />
              {summary.failedPayments.count > 0 && (
                <FailedPaymentsRow {...summary.failedPayments} />
              )}
            </>
          ) : (
            <>
              {summary.term && <TermSummaryCard term={summary.term} />}
              <FailedPaymentsRow {...summary.failedPayments} />
            </>
          )}
          <ConsoleTiles summary={summary} />
        </>
      )}
    </QueryScreen>
  );
}
