import { RowGroup } from '../../../components/Card';
import { Chip, ChipRow } from '../../../components/Chip';
import { NumberField } from '../../../components/fields/NumberField';
import { SelectField } from '../../../components/fields/Select';
import { SwitchRow } from '../../../components/fields/SwitchRow';
import type { Form } from '../../../components/fields/useForm';
import { SectionHeader } from '../../../components/SectionHeader';
import type { Schema } from '../../../services/api/types';
import { FieldRow } from './FieldRow';

type Rules = Schema<'RulePreset'>['rules'];

const PERIOD_OPTIONS = [
  { value: 4, label: '4 quarters' },
  { value: 2, label: '2 halves' },
] as const;

const TIE_BREAK_OPTIONS = [
  {
    value: 'head_to_head',
    label: 'Head to head',
    description: 'Matches between the level teams, then overall goal difference and goals',
  },
  {
    value: 'goal_difference',
    label: 'Goal difference',
    description: 'Goals for minus goals against, then head to head',
  },
  {
    value: 'percentage',
    label: 'Percentage',
    description: 'Goals for divided by goals against, then head to head',
  },
] as const;

const listRuleNames = (rules: Rules) => Object.keys(rules) as (keyof Rules)[];

interface RuleFieldsProps {
  form: Form<Schema<'CompetitionInput'>>;
  presets: Schema<'RulePreset'>[];
}

export function RuleFields({ form, presets }: RuleFieldsProps) {
  const { values, setValue, getFieldProps } = form;
  return (
    <>
      <SectionHeader title="Rules" note="Start from a preset" />
      <ChipRow>
        {presets.map(({ name, rules }) => (
          <Chip
            key={name}
            label={name}
            isSelected={listRuleNames(rules).every((rule) => values[rule] === rules[rule])}
            onPress={() => listRuleNames(rules).forEach((rule) => setValue(rule, rules[rule]))}
          />
        ))}
      </ChipRow>
      <SelectField label="Periods" options={PERIOD_OPTIONS} {...getFieldProps('periodCount')} />
      <FieldRow>
        <NumberField
          label="Minutes a period"
          className="flex-1"
          {...getFieldProps('periodDurationMin')}
        />
        <NumberField
          label="Players on a sheet"
          className="flex-1"
          {...getFieldProps('sheetPlayerLimit')}
        />
      </FieldRow>
      <FieldRow>
        <NumberField
          label="Personal foul limit"
          className="flex-1"
          {...getFieldProps('personalFoulLimit')}
        />
        <NumberField
          label="Timeouts a team"
          className="flex-1"
          {...getFieldProps('timeoutLimit')}
        />
      </FieldRow>
      <RowGroup>
        <SwitchRow
          title="Shoot-out when level"
          subtitle="In regular matches. A level final always has one."
          {...getFieldProps('hasRegularShootout')}
        />
      </RowGroup>

      <SectionHeader title="Ladder points" />
      <FieldRow>
        <NumberField label="Win" className="flex-1" {...getFieldProps('winPoints')} />
        <NumberField label="Draw" className="flex-1" {...getFieldProps('drawPoints')} />
        <NumberField label="Loss" className="flex-1" {...getFieldProps('lossPoints')} />
        <NumberField label="Bye" className="flex-1" {...getFieldProps('byePoints')} />
      </FieldRow>
      <FieldRow>
        <NumberField
          label="Shoot-out win"
          className="flex-1"
          {...getFieldProps('shootoutWinPoints')}
        />
        <NumberField
          label="Shoot-out loss"
          className="flex-1"
          {...getFieldProps('shootoutLossPoints')}
        />
      </FieldRow>
      <FieldRow>
        <NumberField
          label="Forfeit points"
          hint="To the team that forfeits"
          isSigned
          className="flex-1"
          {...getFieldProps('forfeitPoints')}
        />
        <NumberField
          label="Forfeit goals"
          hint="To its opponent"
          className="flex-1"
          {...getFieldProps('forfeitGoals')}
        />
      </FieldRow>
      <SelectField
        label="Teams level on points"
        options={TIE_BREAK_OPTIONS}
        {...getFieldProps('tieBreak')}
      />
      <NumberField
        label="Teams in the finals"
        hint="0 if there are no finals."
        {...getFieldProps('finalistCount')}
      />
    </>
  );
}
