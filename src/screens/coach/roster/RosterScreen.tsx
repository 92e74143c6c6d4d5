import { IconButton } from '../../../components/IconButton';
import { ListScreen } from '../../../components/layout/ListScreen';
import { getVisibleData } from '../../../components/layout/screenQuery';
import { formatRelativeDay, formatTime } from '../../../domain/dates';
import { formatUnsentNote, joinDetails } from '../../../domain/text';
import type { ScreenProps } from '../../../navigation/types';
import { useMarkAttendance, useRoster } from '../../../services/api/rosters';
import type { Schema } from '../../../services/api/types';
import { useVenueClock } from '../../../services/api/useVenueClock';
import { useStorageErrorToast } from '../useStorageErrorToast';
import { AttendanceFooter } from './AttendanceFooter';
import { AttendanceToggles } from './AttendanceToggles';
import { RosterHeader } from './RosterHeader';
import { getSessionStatus, RosterRow } from './RosterRow';

type RosterChild = Schema<'SessionRosterChild'>;

export function RosterScreen({ route, navigation }: ScreenProps<'Roster'>) {
  const { query, children, unsentMarkCount } = useRoster(route.params.sessionId);
  const markAttendance = useMarkAttendance();
  const today = useVenueClock().getToday();
  const showStorageError = useStorageErrorToast();
  const roster = getVisibleData(query);
  // Decided on the phone too, because a roster that was cached yesterday is marked offline today.
  const canMark = roster !== undefined && !roster.isCancelled && roster.sessionDate <= today;

  function saveMark(child: RosterChild, present: boolean | null): void {
    if (roster) markAttendance(roster, child, present).catch(showStorageError);
  }

  function markRemainingChildren(): void {
    for (const child of children) {
      if (child.present === null) saveMark(child, !child.isReportedAbsent);
    }
  }

  function renderChild(child: RosterChild) {
    if (!roster) return <></>;
    const { discipline, levelId, sessionDate } = roster;
    return (
      <RosterRow
        child={child}
        tone={discipline}
        status={getSessionStatus(child, sessionDate === today)}
        actions={
          canMark && (
            <AttendanceToggles child={child} onChange={(present) => saveMark(child, present)} />
          )
        }
        onPress={() =>
          navigation.navigate('Assessment', {
            childId: child.id,
            discipline,
            suggestedLevelId: levelId ?? undefined,
          })
        }
      />
    );
  }

  return (
    <ListScreen
      eyebrow={
        roster &&
        joinDetails(formatRelativeDay(roster.sessionDate, today), formatTime(roster.startTime))
      }
      title={roster?.className ?? 'Roster'}
      actions={
        roster?.canSendNotice && (
          <IconButton
            icon="bullhorn-outline"
            label="Send a notice"
            onPress={() => navigation.navigate('SendNotice', { classId: roster.classId })}
          />
        )
      }
      query={query}
      items={children}
      getKey={(child) => child.id}
      renderItem={renderChild}
      offlineNote={formatUnsentNote(unsentMarkCount, 'mark')}
      listHeader={
        roster && (
          <RosterHeader
            roster={{ ...roster, children }}
            today={today}
            onSessionChange={(sessionId) => navigation.setParams({ sessionId })}
          />
        )
      }
      emptyState={{
        icon: 'account-group-outline',
        title: 'No one is enrolled',
        message: 'Children appear here as soon as they enrol for this date.',
      }}
      footer={
        canMark &&
        children.length > 0 && (
          <AttendanceFooter
            marks={children}
            unsentCount={unsentMarkCount}
            onMarkRemaining={markRemainingChildren}
          />
        )
      }
    />
  );
}
