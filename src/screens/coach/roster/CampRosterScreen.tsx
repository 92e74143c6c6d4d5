import { useState } from 'react';
import { SafetyDetailsSheet } from '../../../components/cards/SafetyDetailsSheet';
import { IconButton } from '../../../components/IconButton';
import { ListScreen } from '../../../components/layout/ListScreen';
import { getVisibleData } from '../../../components/layout/screenQuery';
import { StatisticPanel } from '../../../components/StatisticPanel';
import { SummaryCard, SummaryHeader } from '../../../components/SummaryCard';
import { formatDateRange, formatTimeRange } from '../../../domain/dates';
import { getFullName, joinDetails } from '../../../domain/text';
import type { ScreenProps } from '../../../navigation/types';
import { useCampRosterQuery } from '../../../services/api/rosters';
import type { Schema } from '../../../services/api/types';
import { RosterRow } from './RosterRow';

type RosterChild = Schema<'RosterChild'>;

function formatAgeRange(children: RosterChild[]): string {
  if (children.length === 0) return '–';
  const ages = children.map(({ age }) => age);
  return [...new Set([Math.min(...ages), Math.max(...ages)])].join('–');
}

function CampSummary({ camp }: { camp: Schema<'CampRoster'> }) {
  const { children } = camp;
  return (
    <SummaryCard tone="camp" watermark="tent">
      <SummaryHeader
        icon="tent"
        title={formatDateRange(camp.startDate, camp.endDate)}
        subtitle={formatTimeRange(camp.startTime, camp.endTime)}
      />
      <StatisticPanel
        statistics={[
          { label: 'Booked', value: `${children.length} of ${camp.capacity}` },
          { label: 'Ages', value: formatAgeRange(children) },
          {
            label: 'Medical notes',
            value: children.filter((child) => child.hasMedicalNotes).length,
          },
        ]}
      />
    </SummaryCard>
  );
}

export function CampRosterScreen({ route, navigation }: ScreenProps<'CampRoster'>) {
  const query = useCampRosterQuery(route.params.campId);
  const camp = getVisibleData(query);
  const [safetyChild, setSafetyChild] = useState<RosterChild | null>(null);

  return (
    <>
      <ListScreen
        eyebrow="Camp roster"
        title={camp?.title ?? 'Camp'}
        query={query}
        items={camp?.children}
        getKey={(child) => child.id}
        renderItem={(child) => (
          <RosterRow
            child={child}
            tone="camp"
            status={{ text: joinDetails(`Age ${child.age}`, child.level?.levelName) }}
            actions={
              <IconButton
                icon="phone-outline"
                label={`Medical notes and contacts: ${getFullName(child)}`}
                onPress={() => setSafetyChild(child)}
              />
            }
            onPress={() =>
              camp &&
              navigation.navigate('Assessment', { childId: child.id, discipline: camp.discipline })
            }
          />
        )}
        listHeader={camp && <CampSummary camp={camp} />}
        emptyState={{
          icon: 'tent',
          title: 'No bookings yet',
          message: 'Children appear here as soon as their booking is confirmed.',
        }}
      />
      {safetyChild && (
        <SafetyDetailsSheet child={safetyChild} onClose={() => setSafetyChild(null)} />
      )}
    </>
  );
}
