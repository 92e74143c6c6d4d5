import { View } from 'react-native';
import { Sheet } from '../../../components/Sheet';
import { Text } from '../../../components/Text';
import { formatPhone, preventLineBreaks } from '../../../domain/text';
import { useProfile } from '../../../services/api/profile';
import { useSettingsQuery } from '../../../services/api/settings';

function listClauses(schoolName: string, contact: string) {
  return [
    {
      heading: 'What you authorise',
      text: `${schoolName} may debit your account, through its payment service, for the enrolments that you confirm in this app.`,
    },
    {
      heading: 'When we debit',
      text: 'Class fees are debited on the first day of term, or on the day you enrol if that is later. Camps are debited when you book. A debit settles in 2–4 business days.',
    },
    {
      heading: 'If a debit fails',
      text: "We tell you why, and hold your child's spot for 14 days. We only try again when you ask us to. Your bank may charge its own fee.",
    },
    {
      heading: 'Changing or stopping',
      text: "You can change the account or stop the direct debit at any time, here or through your bank. Stopping doesn't cancel an enrolment or its fees.",
    },
    {
      heading: 'If something looks wrong',
      text: `Contact ${contact}. You can also dispute a debit with your bank.`,
    },
    {
      heading: 'Your privacy',
      text: 'The payment service holds your BSB and account number, and shows its full terms with its form. We keep only the last four digits.',
    },
  ];
}

export function AgreementSheet({ onClose }: { onClose(): void }) {
  const { schoolName } = useProfile();
  const settings = useSettingsQuery().data;
  const phoneNumber = preventLineBreaks(formatPhone(settings?.contactPhone ?? ''));
  const contact =
    [settings?.contactEmail, phoneNumber].filter(Boolean).join(' or ') || 'the school office';

  return (
    <Sheet title="Direct debit agreement" onClose={onClose}>
      {listClauses(schoolName || 'The school', contact).map(({ heading, text }) => (
        <View key={heading} className="gap-0.5">
          <Text role="heading" variant="rowTitle">
            {heading}
          </Text>
          <Text>{text}</Text>
        </View>
      ))}
    </Sheet>
  );
}
