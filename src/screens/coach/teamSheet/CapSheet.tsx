import { Pressable, View } from 'react-native';
import { Button } from '../../../components/Button';
import { RowGroup } from '../../../components/Card';
import { Field } from '../../../components/fields/Field';
import { SwitchRow } from '../../../components/fields/SwitchRow';
import { Sheet } from '../../../components/Sheet';
import { Text } from '../../../components/Text';
import { listNumbers } from '../../../domain/numbers';
import { assignCap, setCaptain, setGoalkeeper, type SheetEntry } from '../../../domain/teamSheet';
import { getFullName, getInitials } from '../../../domain/text';
import type { Schema } from '../../../services/api/types';

interface CapOptionProps {
  capNumber: number;
  /** The teammate who wears this cap. */
  teammateName?: string;
  isSelected: boolean;
  onPress(): void;
}

function CapOption({ capNumber, teammateName, isSelected, onPress }: CapOptionProps) {
  const unselectedClasses = teammateName ? 'border-subtle bg-subtle' : 'border-outline bg-white';
  const surfaceClasses = isSelected ? 'border-cap-blue bg-cap-blue' : unselectedClasses;
  return (
    <View className="w-1/5 p-1">
      <Pressable
        role="radio"
        aria-checked={isSelected}
        aria-label={
          teammateName ? `Cap ${capNumber}, swap with ${teammateName}` : `Cap ${capNumber}`
        }
        className={`h-12 items-center justify-center rounded-chip border active:opacity-60 ${surfaceClasses}`}
        onPress={onPress}
      >
        <Text variant="figure" color={isSelected ? 'white' : 'ink'} allowFontScaling={false}>
          {capNumber}
        </Text>
        {teammateName ? (
          <Text variant="pill" weight="medium" allowFontScaling={false} className="-mt-0.5">
            {getInitials(teammateName)}
          </Text>
        ) : null}
      </Pressable>
    </View>
  );
}

interface CapSheetProps {
  sheet: Schema<'TeamSheet'>;
  player: Schema<'TeamSheetPlayer'>;
  entries: SheetEntry[];
  onChange(entries: SheetEntry[]): void;
  onClose(): void;
}

/** The cap number and roles of one selected player. */
export function CapSheet({ sheet, player, entries, onChange, onClose }: CapSheetProps) {
  const { childId } = player;
  const entry = entries.find((entry) => entry.childId === childId);
  if (!entry) return null;

  function getTeammateName(capNumber: number): string | undefined {
    const assigneeId = entries.find((entry) => entry.capNumber === capNumber)?.childId;
    const assignee = sheet.players.find((player) => player.childId === assigneeId);
    return assignee && assigneeId !== childId ? getFullName(assignee) : undefined;
  }

  return (
    <Sheet
      title={getFullName(player)}
      footer={<Button label="Done" onPress={onClose} />}
      onClose={onClose}
    >
      <Field label="Cap number" hint="Choose a teammate's cap to swap with them.">
        <View role="radiogroup" aria-label="Cap number" className="-mx-1 flex-row flex-wrap">
          {listNumbers(sheet.maxCapNumber).map((capNumber) => (
            <CapOption
              key={capNumber}
              capNumber={capNumber}
              teammateName={getTeammateName(capNumber)}
              isSelected={capNumber === entry.capNumber}
              onPress={() => onChange(assignCap(entries, childId, capNumber))}
            />
          ))}
        </View>
      </Field>
      <RowGroup>
        <SwitchRow
          title="Goalkeeper"
          icon="hand-back-right-outline"
          tone="danger"
          value={entry.isGoalkeeper}
          onChange={(isGoalkeeper) => onChange(setGoalkeeper(entries, childId, isGoalkeeper))}
        />
        <SwitchRow
          title="Captain"
          icon="star-outline"
          tone="warning"
          value={entry.isCaptain}
          onChange={(isCaptain) => onChange(setCaptain(entries, childId, isCaptain))}
        />
      </RowGroup>
    </Sheet>
  );
}
