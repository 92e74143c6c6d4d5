import { useState } from 'react';
import { View } from 'react-native';
import { Avatar } from '../../../components/Avatar';
import { SafetyDetailsSheet } from '../../../components/cards/SafetyDetailsSheet';
import { Icon } from '../../../components/Icon';
import { Row } from '../../../components/Row';
import { Text } from '../../../components/Text';
import { formatRoles, formatStandDown } from '../../../domain/matchDay';
import { getFullName, joinDetails } from '../../../domain/text';
import type { Schema } from '../../../services/api/types';
import { CapBadge } from '../../common/match/CapBadge';
import { AttendanceToggles } from '../roster/AttendanceToggles';

type Player = Schema<'MatchSquadPlayer'>;

function describePlayer({ availability, selection, standDownEndDate }: Player): string {
  if (standDownEndDate) return formatStandDown(standDownEndDate);
  if (availability?.isAvailable === false) return "Parent says: can't play";
  return joinDetails(selection && formatRoles(selection), availability?.takesBus && 'On the bus');
}

function PlayerDetails({ player }: { player: Player }) {
  const description = describePlayer(player);
  return (
    <>
      {description !== '' && <Text variant="caption">{description}</Text>}
      {player.hasMedicalNotes && (
        <View className="flex-row items-center gap-1">
          <Icon name="medical-bag" size={15} color="danger" />
          <Text variant="caption" weight="bold" color="danger" className="shrink">
            Medical note
          </Text>
        </View>
      )}
    </>
  );
}

interface RollRowProps {
  player: Player;
  side: 'home' | 'away';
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
        actions={
          onMark && (
            <AttendanceToggles child={{ ...player, present: player.isPresent }} onChange={onMark} />
          )
        }
      />
      {isSafetySheetOpen && (
        <SafetyDetailsSheet
          child={{ ...player, id: player.childId }}
          onClose={() => setIsSafetySheetOpen(false)}
        />
      )}
    </>
  );
}
