import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { IconButton } from '../../../components/IconButton';
import { ListScreen } from '../../../components/layout/ListScreen';
import { getVisibleData } from '../../../components/layout/screenQuery';
import { useToast } from '../../../components/Toast';
import { formatBulkMarkLabel } from '../../../domain/attendance';
import { formatRelativeDay, formatTime } from '../../../domain/dates';
import { formatUnsentNote, joinDetails } from '../../../domain/text';
import type { ScreenProps } from '../../../navigation/types';
import { useMarkAttendance, useRoster } from '../../../services/api/rosters';
import type { Schema } from '../../../services/api/types';
import { useVenueClock } from '../../../services/api/useVenueClock';
import { AttendanceToggles } from './AttendanceToggles';
import { RosterHeader } from './RosterHeader';
import { getSessionStatus, RosterRow } from './RosterRow';

type RosterChild = Schema<'SessionRosterChild'>;

export function RosterScreen({ route, navigation }: ScreenProps<'Roster'>) {
  const { query, children, unsentMarkCount } = useRoster(route.params.sessionId);
  const markAttendance = useMarkAttendance();
  const today = useVenueClock().getToday();
  const toast = useToast();
  const roster = getVisibleData(query);
  // Decided on the phone too, because a roster that was cached yesterday is marked offline today.
  const canMark = roster !== undefined && !roster.isCancelled && roster.sessionDate <= today;

  function saveMarks(marks: { child: RosterChild; present: boolean | null }[]): void {
    if (!roster) return;
    Promise.all(marks.map(({ child, present }) => markAttendance(roster, child, present))).catch(
      () =>
        toast.showError(
          "Your phone couldn't store that mark. Keep the app open until it has been sent.",
        ),
    );
  }

  function renderFooter() {
    if (!canMark || children.length === 0) return undefined;
    const unmarkedChildren = children.filter((child) => child.present === null);
    if (unmarkedChildren.length === 0) {
      const message = unsentMarkCount > 0 ? 'Saved on this phone' : 'Sent to the school';
      return (
        <Banner tone="success" icon="check-all" title="Everyone is marked" message={message} />
      );
    }
    return (
      <Button
        icon="check-all"
        label={formatBulkMarkLabel(children)}
        onPress={() =>
          saveMarks(unmarkedChildren.map((child) => ({ child, present: !child.isReportedAbsent })))
        }
      />
    );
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
            <AttendanceToggles
              child={child}
              onChange={(present) => saveMarks([{ child, present }])}
            />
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
      footer={renderFooter()}
    />
  );
}
