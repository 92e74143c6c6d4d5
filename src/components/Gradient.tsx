import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet } from 'react-native';
import { tones, type Tone } from '../theme/tokens';

/** Fills its parent with the tone's gradient. */
export function Gradient({ tone }: { tone: Tone }) {
  return (
    <LinearGradient
      colors={tones[tone].gradient}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 1 }}
      style={StyleSheet.absoluteFill}
    />
  );
}
