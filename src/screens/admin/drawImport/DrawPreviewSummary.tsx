import { Banner } from '../../../components/Banner';
import { StatisticPanel } from '../../../components/StatisticPanel';
import { SummaryCard, SummaryHeader } from '../../../components/SummaryCard';
import { formatFixture, formatRound } from '../../../domain/matchLabels';
import { formatCount, formatList } from '../../../domain/text';
import type { Schema } from '../../../services/api/types';

type DrawPreview = Schema<'DrawPreview'>;

export function countActions(
  { matches }: DrawPreview,
  ...actions: Schema<'DrawPreviewMatch'>['action'][]
) {
  return matches.filter((match) => actions.includes(match.action)).length;
}

function describeMatch(match: Schema<'MatchSummary'>): string {
  return `${formatFixture(match.homeTeam.name, match.awayTeam?.name)} (${formatRound(match)})`;
}

function PreviewNotes({ preview }: { preview: DrawPreview }) {
  const { matches, newTeamNames, newVenueNames, unlistedMatches, skippedRows, ignoredHeadings } =
    preview;
  const ignoredParts = [
    ...ignoredHeadings.map((heading) => `Column “${heading}”`),
    ...skippedRows.map(({ rowNumber, text }) => `Row ${rowNumber}: ${text}`),
  ];
  return (
    <>
      {!matches.some((match) => match.isSchoolMatch) && (
        <Banner
          tone="warning"
          title="Our team isn't in this file"
          message="Check that its name on the ladder is spelt as it is in the draw."
        />
      )}
      {matches.some((match) => match.isSchoolMatch && match.action === 'update') && (
        <Banner
          icon="bell-outline"
          message="Families are told about changes to their coming matches."
        />
      )}
      {newTeamNames.length > 0 && (
        <Banner
          icon="account-group-outline"
          title={formatCount(newTeamNames.length, 'new team')}
          message={formatList(newTeamNames)}
        />
      )}
      {newVenueNames.length > 0 && (
        <Banner
          icon="map-marker-outline"
          title={formatCount(newVenueNames.length, 'new venue')}
          message={`${formatList(newVenueNames)}. Addresses can be added in Venues.`}
        />
      )}
      {unlistedMatches.length > 0 && (
        <Banner
          tone="warning"
          title="In the app but not in this file"
          message={`${formatList(unlistedMatches.map(describeMatch))}. Importing deletes nothing.`}
        />
      )}
      {ignoredParts.length > 0 && (
        <Banner
          tone="neutral"
          icon="eye-off-outline"
          title="Left out"
          message={ignoredParts.join('\n')}
        />
      )}
    </>
  );
}

export function DrawPreviewSummary({
  fileName,
  preview,
}: {
  fileName: string;
  preview: DrawPreview;
}) {
  if (preview.errors.length > 0) {
    return (
      <SummaryCard tone="danger" watermark="file-alert-outline">
        <SummaryHeader
          icon="file-alert-outline"
          title={`${formatCount(preview.errors.length, 'thing')} to fix`}
          subtitle={`Nothing has been imported from ${fileName}.`}
        />
      </SummaryCard>
    );
  }
  return (
    <>
      <SummaryCard tone="water_polo" watermark="file-table-outline">
        <SummaryHeader
          icon="file-table-outline"
          title={fileName}
          subtitle="Nothing is saved until you import."
        />
        <StatisticPanel
          statistics={[
            { label: 'New', value: countActions(preview, 'create') },
            { label: 'Changed', value: countActions(preview, 'update') },
            { label: 'No change', value: countActions(preview, 'unchanged', 'locked') },
          ]}
        />
      </SummaryCard>
      <PreviewNotes preview={preview} />
    </>
  );
}
