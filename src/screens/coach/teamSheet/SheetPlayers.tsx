import { useState } from 'react';
import { Avatar } from '../../../components/Avatar';
import { Banner } from '../../../components/Banner';
import { RowGroup } from '../../../components/Card';
import { CapBadge } from '../../../components/cards/CapBadge';
import { IconButton } from '../../../components/IconButton';
import { Row } from '../../../components/Row';
import { SectionHeader } from '../../../components/SectionHeader';
import { Text } from '../../../components/Text';
import { formatRoles, formatStandDown } from '../../../domain/matchDay';
import { addEntry, removeEntry, type SheetEntry } from '../../../domain/teamSheet';
import { getFullName, joinDetails } from '../../../domain/text';
import type { Schema } from '../../../services/api/types';
import type { Tone } from '../../../theme/tokens';
import { CapSheet } from './CapSheet';

type Player = Schema<'TeamSheetPlayer'>;

const INELIGIBILITY_TEXTS = {
  not_in_team: 'No longer in the team',
  over_age: 'Over the age limit',
  stood_down: 'Stood down',
  on_opposing_sheet: "On the other team's sheet",
} as const;

function describeStatus(player: Player): { text: string; tone?: Tone } {
  const { ineligibility, standDownEndDate, availability, overlappingSquadName } = player;
  if (standDownEndDate) return { text: formatStandDown(standDownEndDate), tone: 'danger' };
  if (ineligibility) return { text: INELIGIBILITY_TEXTS[ineligibility], tone: 'danger' };
  if (availability?.isAvailable === false) return { text: "Can't play", tone: 'danger' };
  if (overlappingSquadName) {
    return { text: `Clashes with ${overlappingSquadName}`, tone: 'warning' };
  }
  return availability ? { text: 'Can play', tone: 'success' } : { text: 'No reply' };
}

function PlayerDetails({ player, entry }: { player: Player; entry?: SheetEntry }) {
  const { text, tone } = describeStatus(player);
  return (
    <Text variant="caption">
      <Text variant="caption" weight="bold" tone={tone}>
        {text}
      </Text>
      {` · ${joinDetails(`Played\u00A0${player.playedMatchCount}`, entry && formatRoles(entry))}`}
    </Text>
  );
}

interface SheetPlayersProps {
  sheet: Schema<'TeamSheet'>;
  entries: SheetEntry[];
  onChange(entries: SheetEntry[]): void;
}

/** The selected players in cap order, then the rest of the squad. */
export function SheetPlayers({ sheet, entries, onChange }: SheetPlayersProps) {
  const [editedPlayer, setEditedPlayer] = useState<Player | null>(null);
  const findEntry = ({ childId }: Player) => entries.find((entry) => entry.childId === childId);
  const selections = sheet.players
    .flatMap((player) => {
      const entry = findEntry(player);
      return entry ? [{ player, entry }] : [];
    })
    .sort((left, right) => left.entry.capNumber - right.entry.capNumber);
  const otherPlayers = sheet.players.filter((player) => !findEntry(player));
  const isFull = entries.length >= sheet.playerLimit;

  return (
    <>
      <SectionHeader
        title="Selected"
        note={sheet.isEditable && selections.length > 0 ? 'Tap to edit a cap' : undefined}
      />
      {selections.length === 0 ? (
        <Banner
          tone="neutral"
          message={
            sheet.isEditable ? 'Nobody yet. Add players from below.' : 'Nobody was selected.'
          }
        />
      ) : (
        <RowGroup>
          {selections.map(({ player, entry }) => (
            <Row
              key={player.childId}
              leading={<CapBadge side={sheet.side} {...entry} />}
              title={getFullName(player)}
              subtitle={<PlayerDetails player={player} entry={entry} />}
              onPress={sheet.isEditable ? () => setEditedPlayer(player) : undefined}
              actions={
                sheet.isEditable && (
                  <IconButton
                    icon="minus"
                    label={`Leave out ${getFullName(player)}`}
                    onPress={() => onChange(removeEntry(entries, player.childId))}
                  />
                )
              }
            />
          ))}
        </RowGroup>
      )}

      {sheet.isEditable && otherPlayers.length > 0 && (
        <>
          <SectionHeader
            title="Not selected"
            note={isFull ? 'Sheet is full' : `Room for ${sheet.playerLimit - entries.length}`}
          />
          <RowGroup>
            {otherPlayers.map((player) => (
              <Row
                key={player.childId}
                leading={<Avatar name={getFullName(player)} tone="neutral" />}
                title={getFullName(player)}
                subtitle={<PlayerDetails player={player} />}
                actions={
                  <IconButton
                    icon="plus"
                    label={`Select ${getFullName(player)}`}
                    isDisabled={isFull || player.ineligibility !== null}
                    onPress={() => onChange(addEntry(entries, player, sheet.maxCapNumber))}
                  />
                }
              />
            ))}
          </RowGroup>
        </>
      )}

      {editedPlayer && (
        <CapSheet
          sheet={sheet}
          player={editedPlayer}
          entries={entries}
          onChange={onChange}
          onClose={() => setEditedPlayer(null)}
        />
      )}
    </>
  );
}
