import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import { colors, fonts, tones, type ColorName, type Tone } from '../theme/tokens';

const VARIANTS = {
  score: { size: 48, lineHeight: 54, weight: 'black', color: 'ink', letterSpacing: -1.5 },
  display: { size: 38, lineHeight: 46, weight: 'black', color: 'ink', letterSpacing: -1.3 },
  title: { size: 30, lineHeight: 36, weight: 'black', color: 'ink', letterSpacing: -1 },
  stackTitle: { size: 24, lineHeight: 29, weight: 'black', color: 'ink', letterSpacing: -0.8 },
  section: { size: 20, lineHeight: 25, weight: 'black', color: 'ink', letterSpacing: -0.5 },
  figure: { size: 17, lineHeight: 22, weight: 'black', color: 'ink', letterSpacing: -0.3 },
  rowTitle: { size: 16, lineHeight: 21, weight: 'bold', color: 'ink', letterSpacing: -0.2 },
  body: { size: 15, lineHeight: 21, weight: 'medium', color: 'body', letterSpacing: -0.1 },
  label: { size: 14, lineHeight: 19, weight: 'bold', color: 'body', letterSpacing: -0.1 },
  caption: { size: 13, lineHeight: 18, weight: 'medium', color: 'secondary', letterSpacing: 0 },
  pill: { size: 12, lineHeight: 16, weight: 'bold', color: 'body', letterSpacing: 0 },
  eyebrow: { size: 12, lineHeight: 16, weight: 'bold', color: 'secondary', letterSpacing: 1.2 },
} as const;

/** Large variants grow less with the system's text size, as the platforms' own titles do. */
function getMaxFontScale(fontSize: number): number {
  if (fontSize >= 24) return 1.3;
  return fontSize >= 20 ? 1.5 : 2;
}

export interface TextProps extends NativeTextProps {
  variant?: keyof typeof VARIANTS;
  weight?: keyof typeof fonts;
  color?: ColorName;
  /** The text colour of a tone; takes precedence over `color`. */
  tone?: Tone;
}

export function Text({ variant = 'body', weight, color, tone, style, ...props }: TextProps) {
  const { size, lineHeight, letterSpacing, ...defaults } = VARIANTS[variant];
  return (
    <NativeText
      maxFontSizeMultiplier={getMaxFontScale(size)}
      style={[
        {
          // Text in a row wraps, where React Native's default lets it overflow.
          flexShrink: 1,
          fontSize: size,
          lineHeight,
          letterSpacing,
          fontFamily: fonts[weight ?? defaults.weight],
          color: tone ? tones[tone].text : colors[color ?? defaults.color],
          textTransform: variant === 'eyebrow' ? 'uppercase' : 'none',
        },
        style,
      ]}
      {...props}
    />
  );
}
