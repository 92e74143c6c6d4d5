import { View } from 'react-native';
import type { CapColour } from '../domain/matchDay';
import { Text } from './Text';

const SURFACE_CLASSES = {
  white: 'border-outline bg-white',
  blue: 'border-cap-blue bg-cap-blue',
  red: 'border-cap-red bg-cap-red',
} as const;

export function CapBadge({ capNumber, colour }: { capNumber: number; colour: CapColour }) {
  return (
    <View
      className={`h-touch w-touch items-center justify-center rounded-chip border ${SURFACE_CLASSES[colour]}`}
    >
      <Text variant="figure" color={colour === 'white' ? 'ink' : 'white'} allowFontScaling={false}>
        {capNumber}
      </Text>
    </View>
  );
}
