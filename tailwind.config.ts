import type { Config } from 'tailwindcss';
import { colors, radii, spacing } from './src/theme/tokens';

function toPixels(values: Record<string, number>) {
  return Object.fromEntries(Object.entries(values).map(([name, value]) => [name, `${value}px`]));
}

export default {
  content: ['./src/**/*.{ts,tsx}', './dev/**/*.tsx'],
  // The preset is CommonJS and its type declarations are empty.
  // eslint-disable-next-line @typescript-eslint/no-require-imports
  presets: [require('nativewind/preset')],
  darkMode: 'class',
  theme: {
    // `regular:` applies on all but the narrowest phones.
    screens: { regular: '360px' },
    colors: { ...colors, transparent: 'transparent' },
    extend: { borderRadius: toPixels(radii), spacing: toPixels(spacing) },
  },
} satisfies Config;
