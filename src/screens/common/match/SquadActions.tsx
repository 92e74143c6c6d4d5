import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { RowGroup } from '../../../components/Card';
import { Icon } from '../../../components/Icon';
import { Pill } from '../../../components/Pill';
import { Row } from '../../../components/Row';
import { SectionHeader } from '../../../components/SectionHeader';
import { formatCount } from '../../../domain/text';
import type { Schema } from '../../../services/api/types';

const SHEET_PILLS = {
  none: { label: 'To do', tone: 'warning' },
  draft: { label: 'Draft', tone: 'neutral' },
  published: { label: 'Published', tone: 'success' },
} as const;

export interface SquadProps {
  match: Schema<'MatchDetail'>;
  squad: Schema<'MatchSquad'>;
}

/** The links to the sheet and the roll of a team that the user manages. */
export function SquadActions({ match, squad }: SquadProps) {
  const navigation = useNavigation();
  const { status, actions } = match;
  const params = { matchId: match.id, teamId: squad.teamId };
  const selectedCount = squad.players.filter((player) => player.selection).length;
  const expectedCount = squad.players.filter((player) => player.isExpected).length;
  const hasSheet = actions.canEditSheet || selectedCount > 0;
  const hasRoll = status === 'scheduled' || actions.canMarkRoll;
  if (!hasSheet && !hasRoll) return null;

  return (
    <>
      {match.squads.length > 1 && <SectionHeader title={squad.squadName} />}
      <RowGroup>
        {hasSheet && (
          <Row
            icon="clipboard-list-outline"
            tone="water_polo"
            title="Team sheet"
            subtitle={selectedCount > 0 ? formatCount(selectedCount, 'player') : 'Pick the team'}
            trailing={
              <View className="flex-row items-center gap-1.5">
                <Pill {...SHEET_PILLS[squad.sheetStatus]} />
                <View className="hidden regular:flex">
                  <Icon name="chevron-right" color="secondary" />
                </View>
              </View>
            }
            onPress={() => navigation.navigate('TeamSheet', params)}
          />
        )}
        {hasRoll && (
          <Row
            icon="account-check-outline"
            tone="success"
            title="Roll"
            subtitle={`${expectedCount} expected`}
            onPress={() => navigation.navigate('MatchRoll', params)}
          />
        )}
      </RowGroup>
    </>
  );
}
