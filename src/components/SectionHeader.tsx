import { View } from 'react-native';
import { LinkButton } from './LinkButton';
import { Text } from './Text';

interface SectionHeaderProps {
  title: string;
  link?: { label: string; onPress(): void };
  /** Text at the end that is not a link. */
  note?: string;
}

export function SectionHeader({ title, link, note }: SectionHeaderProps) {
  return (
    <View className="-mb-1.5 min-h-touch flex-row items-center gap-3">
      <Text role="heading" variant="section" className="flex-1">
        {title}
      </Text>
      {note ? (
        <Text variant="label" color="secondary" maxFontSizeMultiplier={1.5}>
          {note}
        </Text>
      ) : null}
      {link && <LinkButton {...link} />}
    </View>
  );
}
