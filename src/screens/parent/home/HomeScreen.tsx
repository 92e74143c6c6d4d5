import { useIsFocused } from '@react-navigation/native';
import { Pressable } from 'react-native';
import { Avatar } from '../../../components/Avatar';
import { NextMatchCard } from '../../../components/cards/NextMatchCard';
import { EmptyState } from '../../../components/EmptyState';
import { InboxBell } from '../../../components/HeaderButtons';
import { QueryScreen } from '../../../components/layout/QueryScreen';
import { formatList, getFirstName } from '../../../domain/text';
import { useOpenTab } from '../../../navigation/tabs';
import { useHomeQuery } from '../../../services/api/home';
import { useProfile } from '../../../services/api/profile';
import { ActionCard } from './ActionCard';
import { ComingUpSection } from './ComingUpSection';
import { GettingHereCard } from './GettingHereCard';
import { LatestNewsSection } from './LatestNewsSection';
import { NextClassesSection } from './NextClassesSection';
import { PushPermissionCard } from './PushPermissionCard';

export function HomeScreen() {
  const profile = useProfile();
  const homeQuery = useHomeQuery({ isVisible: useIsFocused() });
  const openTab = useOpenTab();

  return (
    <QueryScreen
      query={homeQuery}
      eyebrow={profile.schoolName}
      title={`Hi, ${getFirstName(profile.fullName)}`}
      actions={
        <>
          <InboxBell unreadCount={homeQuery.data?.unreadCount} />
          <Pressable
            role="button"
            aria-label="Your account"
            className="hidden active:opacity-70 regular:flex"
            onPress={() => openTab('Account')}
          >
            <Avatar name={profile.fullName} size="large" />
          </Pressable>
        </>
      }
    >
      {(home) => (
        <>
          {home.actions.map((action) => (
            <ActionCard key={action.enrolmentId} action={action} />
          ))}
          {home.nextMatches.map((match) => (
            <NextMatchCard key={`${match.matchId}:${match.childId}`} match={match} />
          ))}
          {!home.hasEnrolments && (
            <EmptyState
              title="No enrolments yet"
              message={`Find a class that suits ${formatList(home.childNames) || 'your child'}.`}
              action={{ label: 'Browse', onPress: () => openTab('Programs') }}
            />
          )}
          <PushPermissionCard />
          <NextClassesSection
            nextClasses={home.nextClasses}
            waitlistEntries={home.waitlistEntries}
          />
          <ComingUpSection entries={home.events} />
          <LatestNewsSection posts={home.news} />
          {home.venue && <GettingHereCard venue={home.venue} />}
        </>
      )}
    </QueryScreen>
  );
}
