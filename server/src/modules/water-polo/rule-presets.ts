import type { RulePreset } from './competition-schemas.ts';

const SCHOOL_RULES: RulePreset['rules'] = {
  periodCount: 4,
  periodDurationMin: 6,
  sheetPlayerLimit: 13,
  personalFoulLimit: 3,
  timeoutLimit: 1,
  hasRegularShootout: false,
  winPoints: 3,
  drawPoints: 1,
  lossPoints: 0,
  shootoutWinPoints: 2,
  shootoutLossPoints: 1,
  forfeitPoints: 0,
  forfeitGoals: 5,
  byePoints: 0,
  tieBreak: 'head_to_head',
};

/** A new competition starts from the first preset. */
export const RULE_PRESETS: RulePreset[] = [
  { name: 'School default', rules: SCHOOL_RULES },
  {
    name: 'World Aquatics',
    rules: {
      ...SCHOOL_RULES,
      periodDurationMin: 8,
      sheetPlayerLimit: 14,
      timeoutLimit: 2,
      hasRegularShootout: true,
      drawPoints: 0,
    },
  },
];
