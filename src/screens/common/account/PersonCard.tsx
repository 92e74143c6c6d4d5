import { View } from 'react-native';
import { Avatar } from '../../../components/Avatar';
import { Pill } from '../../../components/Pill';
import { SummaryCard } from '../../../components/SummaryCard';
import { Text } from '../../../components/Text';
import { allowEmailLineBreak, formatPhone } from '../../../domain/text';
import type { Schema } from '../../../services/api/types';
import type { Tone } from '../../../theme/tokens';

export const ROLE_NAMES: Record<Schema<'Role'>, string> = {
  parent: 'Parent',
  coach: 'Coach',
  admin: 'Administrator',
};

interface PersonCardProps {
  person: Pick<Schema<'Profile'>, 'fullName' | 'email' | 'mobile' | 'role'>;
  tone: Tone;
  /** A pill after the role. */
  note?: string;
}

export function PersonCard({ person, tone, note }: PersonCardProps) {
  return (
    <SummaryCard tone={tone} watermark="waves">
      <View className="flex-row items-center gap-3.5">
        <Avatar name={person.fullName} size="large" />
        <View className="flex-1">
          <Text variant="section" color="white">
            {person.fullName}
          </Text>
          <Text variant="caption" color="white">
            {allowEmailLineBreak(person.email)}
          </Text>
        </View>
      </View>
      <View className="flex-row flex-wrap gap-2">
        <Pill label={ROLE_NAMES[person.role]} tone="panel" icon="account-outline" />
        {person.mobile !== '' && (
          <Pill label={formatPhone(person.mobile)} tone="panel" icon="cellphone" />
        )}
        {note ? <Pill label={note} tone="accent" /> : null}
      </View>
    </SummaryCard>
  );
}
