export const colors = {
  white: '#FFFFFF',
  ink: '#0F172A',
  body: '#334155',
  secondary: '#64748B',
  outline: '#CBD5E1',
  line: '#E2E8F0',
  subtle: '#F1F5F9',
  field: '#F8FAFC',
  accent: '#FBBF24',
  'accent-soft': '#FDE68A',
  link: '#1D4ED8',
  highlight: '#EFF6FF',
  sky: '#E0F2FE',
  wave: '#BAE6FD',
  success: '#047857',
  warning: '#92400E',
  danger: '#B91C1C',
  'cap-blue': '#1E40AF',
  'cap-red': '#DC2626',
  /** A panel on a gradient. */
  panel: 'rgba(0, 0, 0, 0.18)',
  /** An icon square or a divider on a gradient. */
  glass: 'rgba(255, 255, 255, 0.18)',
  scrim: 'rgba(15, 23, 42, 0.55)',
} as const;

export type ColorName = keyof typeof colors;

/** A discipline's name is also the name of its tone. */
export const tones = {
  water_polo: { gradient: ['#2563EB', '#1E3A8A'], tint: '#DBEAFE', text: '#1D4ED8' },
  swimming: { gradient: ['#087EA4', '#155E75'], tint: '#CFFAFE', text: '#0E7490' },
  diving: { gradient: ['#7C3AED', '#5B21B6'], tint: '#EDE9FE', text: '#6D28D9' },
  camp: { gradient: ['#DB2777', '#9D174D'], tint: '#FCE7F3', text: '#BE185D' },
  success: { gradient: ['#047857', '#065F46'], tint: '#D1FAE5', text: '#047857' },
  warning: { gradient: ['#B45309', '#92400E'], tint: '#FEF3C7', text: '#92400E' },
  danger: { gradient: ['#DC2626', '#991B1B'], tint: '#FEE2E2', text: '#B91C1C' },
  neutral: { gradient: ['#334155', '#0F172A'], tint: '#F1F5F9', text: '#334155' },
  brand: { gradient: ['#2563EB', '#087EA4'], tint: '#DBEAFE', text: '#1D4ED8' },
} as const;

export type Tone = keyof typeof tones;

export const activityIcons = {
  water_polo: 'water-polo',
  swimming: 'swim',
  diving: 'diving',
  camp: 'tent',
} as const;

export const radii = { chip: 14, control: 16, card: 18, summary: 20, sheet: 28 } as const;

export const spacing = { gutter: 20, gap: 14, touch: 44, control: 52 } as const;

/** One family for each weight, because Android does not map fontWeight to loaded fonts. */
export const fonts = {
  medium: 'Inter_500Medium',
  bold: 'Inter_700Bold',
  black: 'Inter_900Black',
} as const;

export const shadows = {
  card: '0px 1px 3px rgba(15, 23, 42, 0.06)',
  floating: '0px 6px 24px rgba(15, 23, 42, 0.16)',
  accent: '0px 6px 14px rgba(251, 191, 36, 0.35)',
} as const;

export function getToneShadow(tone: Tone): string {
  return `0px 8px 18px ${tones[tone].gradient[0]}47`;
}
