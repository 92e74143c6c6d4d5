import { View } from 'react-native';
import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { ErrorBanner } from '../../../components/ErrorBanner';
import { QueryScreen } from '../../../components/layout/QueryScreen';
import { Pill } from '../../../components/Pill';
import { StatisticPanel } from '../../../components/StatisticPanel';
import { SummaryCard, SummaryHeader } from '../../../components/SummaryCard';
import { formatDateTime } from '../../../domain/dates';
import { formatSideColour } from '../../../domain/matchLabels';
import type { ScreenProps } from '../../../navigation/types';
import { useTeamSheetQuery } from '../../../services/api/matchDay';
import type { Schema } from '../../../services/api/types';
import { useIsOnline } from '../../../services/offline/connectivity';
import { SheetPlayers } from './SheetPlayers';
import { useSheetEditor, type SheetEditor } from './useSheetEditor';

type TeamSheet = Schema<'TeamSheet'>;

const STATUS_LABELS = { none: 'Not saved', draft: 'Draft', published: 'Published' } as const;

interface SheetProps {
  sheet: TeamSheet;
  editor: SheetEditor;
}

function SheetSummary({ sheet, editor: { entries, isDirty } }: SheetProps) {
  const status = isDirty ? 'none' : sheet.status;
  const goalkeeperCount = entries.filter((entry) => entry.isGoalkeeper).length;
  return (
    <SummaryCard tone="water_polo" watermark="clipboard-list-outline">
      <SummaryHeader
        icon="water-polo"
        title={`v ${sheet.opponentName}`}
        subtitle={formatDateTime(sheet.startsAt)}
        trailing={
          <Pill tone={status === 'published' ? 'accent' : 'panel'} label={STATUS_LABELS[status]} />
        }
      />
      <StatisticPanel
        statistics={[
          { label: 'Players', value: `${entries.length} of ${sheet.playerLimit}` },
          { label: goalkeeperCount === 1 ? 'Goalkeeper' : 'Goalkeepers', value: goalkeeperCount },
          { label: 'Caps', value: formatSideColour(sheet.side) },
        ]}
      />
    </SummaryCard>
  );
}

function SheetFooter({ sheet, editor }: SheetProps) {
  const isOnline = useIsOnline();
  const isPublished = sheet.status === 'published';
  return (
    <>
      <ErrorBanner error={editor.error} />
      <View className="flex-row gap-2">
        {!isPublished && (
          <Button
            label="Save draft"
            variant="secondary"
            className="flex-1"
            isLoading={editor.pendingAction === 'draft'}
            isDisabled={!isOnline || editor.pendingAction === 'publish'}
            onPress={editor.saveDraft}
          />
        )}
        <Button
          label={isPublished ? 'Publish changes' : 'Publish'}
          className="flex-1"
          isLoading={editor.pendingAction === 'publish'}
          isDisabled={
            !isOnline || editor.pendingAction === 'draft' || (isPublished && !editor.isDirty)
          }
          onPress={editor.publishSheet}
        />
      </View>
    </>
  );
}

export function TeamSheetScreen({ route, navigation }: ScreenProps<'TeamSheet'>) {
  const query = useTeamSheetQuery(route.params);
  const editor = useSheetEditor(route.params, query.data);

  return (
    <QueryScreen
      query={query}
      eyebrow={query.data?.squadName}
      title="Team sheet"
      offlineNote="Reconnect to save or publish the sheet"
      renderFooter={(sheet) =>
        sheet.isEditable &&
        sheet.players.length > 0 && <SheetFooter sheet={sheet} editor={editor} />
      }
    >
      {(sheet) =>
        sheet.players.length === 0 ? (
          <EmptyState
            icon="account-group"
            title="No players yet"
            message="Add players to the team, then pick them for this match."
            action={{
              label: 'Add players',
              onPress: () => navigation.navigate('AddTeamMembers', { teamId: route.params.teamId }),
            }}
          />
        ) : (
          <>
            <SheetSummary sheet={sheet} editor={editor} />
            {sheet.status === 'none' && sheet.entries.length > 0 && (
              <Banner message="Started from your last team sheet. Families see it once you publish." />
            )}
            <SheetPlayers sheet={sheet} entries={editor.entries} onChange={editor.setEntries} />
          </>
        )
      }
    </QueryScreen>
  );
}
