import { useIsFocused } from '@react-navigation/native';
import { IconButton } from '../../../components/IconButton';
import { listPageItems, ListScreen } from '../../../components/layout/ListScreen';
import type { ScreenProps } from '../../../navigation/types';
import { useProfile } from '../../../services/api/profile';
import { useNextMatchPrefetch, useTeamsQuery } from '../../../services/api/teams';
import { TeamCard } from './TeamCard';

export function TeamsScreen({ navigation }: ScreenProps<'Teams'>) {
  const isAdmin = useProfile().role === 'admin';
  const isFocused = useIsFocused();
  const query = useTeamsQuery({ isVisible: isFocused });
  useNextMatchPrefetch(isFocused);
  const openCompetitions = () => navigation.navigate('Competitions');

  return (
    <ListScreen
      eyebrow="Water polo"
      title="Teams"
      actions={
        isAdmin && <IconButton icon="tournament" label="Competitions" onPress={openCompetitions} />
      }
      query={query}
      items={listPageItems(query.data)}
      layout="cards"
      getKey={(team) => team.id}
      renderItem={(team) => <TeamCard team={team} dataUpdatedAt={query.dataUpdatedAt} />}
      emptyState={{
        icon: 'water-polo',
        title: 'No teams yet',
        message: isAdmin
          ? "Set up a competition, then add the school's team to it."
          : "When an administrator makes you a team's coach, its matches and ladder appear here.",
        action: isAdmin ? { label: 'Set up a competition', onPress: openCompetitions } : undefined,
      }}
    />
  );
}
