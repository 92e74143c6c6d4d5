import { RowGroup } from '../../../components/Card';
import { requestConfirmation } from '../../../components/confirm';
import { ErrorBanner } from '../../../components/ErrorBanner';
import { Screen } from '../../../components/layout/Screen';
import { OnlineButton } from '../../../components/OnlineButton';
import { Row } from '../../../components/Row';
import { SectionHeader } from '../../../components/SectionHeader';
import { SummaryCard, SummaryHeader } from '../../../components/SummaryCard';
import { useToast } from '../../../components/Toast';
import { useSession } from '../../../contexts/SessionContext';
import { useDeleteAccountMutation } from '../../../services/api/account';
import { useProfile } from '../../../services/api/profile';

export function DeleteAccountScreen() {
  const { email } = useProfile();
  const { signOut } = useSession();
  const toast = useToast();
  const deleteMutation = useDeleteAccountMutation({
    onSuccess() {
      toast.showSuccess('Your account has been deleted');
      void signOut();
    },
  });

  async function confirmDeletion() {
    const isConfirmed = await requestConfirmation({
      icon: 'delete-outline',
      title: 'Delete your account?',
      message: "Your family's details and enrolments can't be brought back.",
      confirmLabel: 'Delete for good',
      cancelLabel: 'Keep my account',
      isDestructive: true,
    });
    if (isConfirmed) deleteMutation.mutate();
  }

  const footer = (
    <>
      <ErrorBanner error={deleteMutation.error} />
      <OnlineButton
        label="Delete my account"
        variant="danger"
        isLoading={deleteMutation.isPending}
        onPress={() => void confirmDeletion()}
      />
    </>
  );

  return (
    <Screen eyebrow="Account" title="Delete account" footer={footer}>
      <SummaryCard tone="danger" watermark="waves">
        <SummaryHeader icon="alert-outline" title="This can't be undone" subtitle={email} />
      </SummaryCard>
      <SectionHeader title="What happens" />
      <RowGroup>
        <Row
          icon="calendar-remove-outline"
          tone="danger"
          title="Enrolments are cancelled"
          subtitle="Spots go to the waitlist. Classes that have started aren't refunded."
        />
        <Row
          icon="bank-off-outline"
          tone="danger"
          title="Your direct debit stops"
          subtitle="Invoices that aren't due yet are cancelled."
        />
        <Row
          icon="account-remove-outline"
          tone="danger"
          title="Your details are erased"
          subtitle="Names, contacts, birthdays, medical notes and progress."
        />
      </RowGroup>
      <SectionHeader title="What the school keeps" />
      <RowGroup>
        <Row
          icon="receipt-text-outline"
          title="Invoices and match totals"
          subtitle="Without names. Save any receipts you need first."
        />
      </RowGroup>
    </Screen>
  );
}
