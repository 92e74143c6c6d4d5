import { useNavigation } from '@react-navigation/native';
import { RowGroup } from '../../../components/Card';
import { Row } from '../../../components/Row';
import { Tile, TileGrid } from '../../../components/Tile';
import { countDaysBetween } from '../../../domain/dates';
import { formatCount } from '../../../domain/text';
import type { Schema } from '../../../services/api/types';
import { useVenueClock } from '../../../services/api/useVenueClock';

function describeLastPost(lastPostAt: string | null, today: string): string {
  if (!lastPostAt) return 'Write the first post';
  const dayCount = countDaysBetween(lastPostAt, today);
  if (dayCount < 1) return 'Last post today';
  return dayCount === 1 ? 'Last post yesterday' : `Last post ${dayCount} days ago`;
}

export function ConsoleTiles({ summary }: { summary: Schema<'ConsoleSummary'> }) {
  const { navigate } = useNavigation();
  const today = useVenueClock().getToday();
  const { counts, term, lastPostAt } = summary;

  return (
    <>
      <TileGrid>
        <Tile
          tone="swimming"
          icon="calendar-clock"
          title="Classes"
          subtitle={`${term?.classCount ?? 0} this term`}
          onPress={() => navigate('AdminClasses', { termId: term?.id })}
        />
        <Tile
          tone="water_polo"
          icon="water-polo"
          title="Water polo"
          subtitle={formatCount(counts.teams, 'team')}
          onPress={() => navigate('Competitions')}
        />
        <Tile
          tone="success"
          icon="account-multiple"
          title="Enrolments"
          subtitle={`${counts.recentEnrolments} new this week`}
          onPress={() => navigate('AdminEnrolments')}
        />
        <Tile
          tone="camp"
          icon="tent"
          title="Camps"
          subtitle={`${counts.openCamps} open`}
          onPress={() => navigate('AdminCamps')}
        />
        <Tile
          tone="diving"
          icon="stairs-up"
          title="Programs"
          subtitle={`${counts.programs} running`}
          onPress={() => navigate('AdminPrograms')}
        />
        <Tile
          tone="warning"
          icon="bullhorn"
          title="News"
          subtitle={describeLastPost(lastPostAt, today)}
          onPress={() => navigate('NewsEditor', {})}
        />
        <Tile
          tone="success"
          icon="receipt-text"
          title="Invoices"
          subtitle={
            counts.processingInvoices > 0
              ? `${counts.processingInvoices} processing`
              : 'Refund or export'
          }
          onPress={() => navigate('AdminInvoices')}
        />
        <Tile
          tone="swimming"
          icon="account-search"
          title="Families"
          subtitle="Find by name"
          onPress={() => navigate('Families')}
        />
        <Tile
          tone="water_polo"
          icon="calendar-star"
          title="Events"
          subtitle={`${counts.upcomingEvents} coming up`}
          onPress={() => navigate('Events')}
        />
        <Tile
          tone="warning"
          icon="bell-ring"
          title="Notify"
          subtitle="Send a notice"
          onPress={() => navigate('SendNotice', {})}
        />
        <Tile
          tone="neutral"
          icon="calendar-range"
          title="Terms"
          subtitle={formatCount(counts.terms, 'term')}
          onPress={() => navigate('AdminTerms')}
        />
        <Tile
          tone="diving"
          icon="whistle"
          title="Staff"
          subtitle={formatCount(counts.staff, 'person', 'people')}
          onPress={() => navigate('Staff')}
        />
      </TileGrid>
      <RowGroup>
        <Row
          icon="map-marker-outline"
          tone="water_polo"
          title="Match venues"
          subtitle={formatCount(counts.venues, 'pool')}
          onPress={() => navigate('Venues')}
        />
        <Row
          icon="history"
          title="Activity log"
          subtitle="Who did what, and why"
          onPress={() => navigate('AuditLog')}
        />
        <Row
          icon="cog-outline"
          title="School settings"
          subtitle="Name, venue, contact and ABN"
          onPress={() => navigate('SchoolSettings')}
        />
      </RowGroup>
    </>
  );
}
