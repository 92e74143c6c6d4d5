import { useState } from 'react';
import { View } from 'react-native';
import { Avatar } from '../../../components/Avatar';
import { CapBadge } from '../../../components/cards/CapBadge';
import { SafetyDetailsSheet } from '../../../components/cards/SafetyDetailsSheet';
import { Row } from '../../../components/Row';
import { Text } from '../../../components/Text';
import type { MarkedChild } from '../../../domain/attendance';
import { formatRoles, formatStandDown } from '../../../domain/matchDay';
import { getFullName, joinDetails } from '../../../domain/text';
import type { Schema } from '../../../services/api/types';
import { AttendanceToggles } from '../roster/AttendanceToggles';
import { MedicalNoteFlag } from '../roster/MedicalNoteFlag';

export type RollPlayer = Schema<'MatchSquadPlayer'> & MarkedChild;

function describePlayer({ availability, selection, standDownEndDate }: RollPlayer): string {
  if (standDownEndDate) return formatStandDown(standDownEndDate);
  if (availability?.isAvailable === false) return "Parent says: can't play";
  return joinDetails(selection && formatRoles(selection), availability?.takesBus && 'On the bus');
}

function PlayerDetails({ player }: { player: RollPlayer }) {
  const description = describePlayer(player);
  return (
    <>
      {player.selection && (
        // A narrow phone has no room for the cap badge.
        <View className="regular:hidden">
          <Text variant="caption">{`Cap ${player.selection.capNumber}`}</Text>
        </View>
      )}
      {description !== '' && <Text variant="caption">{description}</Text>}
      {player.hasMedicalNotes && <MedicalNoteFlag />}
    </>
  );
}

interface RollRowProps {
  player: RollPlayer;
  side: Schema<'MatchSide'>;
  /** Undefined until the roll opens. */
  onMark?(isPresent: boolean | null): void;
}

/** A tap on the name opens the player's medical notes and contacts. */
export function RollRow({ player, side, onMark }: RollRowProps) {
  const [isSafetySheetOpen, setIsSafetySheetOpen] = useState(false);
  const { selection } = player;
  const name = getFullName(player);
  return (
    <>
      <Row
        leading={
          <View className="hidden regular:flex">
            {selection ? (
              <CapBadge side={side} {...selection} />
            ) : (
              <Avatar name={name} tone="water_polo" />
            )}
          </View>
        }
        title={name}
        subtitle={<PlayerDetails player={player} />}
        onPress={() => setIsSafetySheetOpen(true)}
        actions={onMark && <AttendanceToggles child={player} onChange={onMark} />}
      />
      {isSafetySheetOpen && (
        <SafetyDetailsSheet child={player} onClose={() => setIsSafetySheetOpen(false)} />
      )}
    </>
  );
}
