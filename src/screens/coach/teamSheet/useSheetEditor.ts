import { useState } from 'react';
import { requestConfirmation } from '../../../components/confirm';
import { useToast } from '../../../components/Toast';
import type { SheetEntry } from '../../../domain/teamSheet';
import {
  useCheckTeamSheetMutation,
  useSaveTeamSheetMutation,
  type MatchTeamParams,
} from '../../../services/api/matchDay';
import type { Schema } from '../../../services/api/types';
import { useDiscardConfirmation } from '../useDiscardConfirmation';

type TeamSheet = Schema<'TeamSheet'>;
type Warning = Schema<'TeamSheetWarning'>;

function describeWarning({ code, childId }: Warning, players: TeamSheet['players']): string {
  const player = players.find((player) => player.childId === childId);
  const name = player?.firstName ?? 'A player';
  return {
    too_few_players: 'There are fewer than seven players.',
    no_goalkeeper: 'There is no goalkeeper.',
    unavailable: `${name} can't play.`,
    overlapping_match: `${name} has another match at the same time.`,
  }[code];
}

function confirmWarnings(warnings: Warning[], players: TeamSheet['players']): Promise<boolean> {
  return requestConfirmation({
    icon: 'alert-outline',
    title: 'Before you publish',
    message: warnings.map((warning) => describeWarning(warning, players)).join('\n'),
    confirmLabel: 'Publish anyway',
    cancelLabel: 'Keep editing',
  });
}

/** The unsaved entries of `sheet`, how to save them, and a question before they are discarded. */
export function useSheetEditor(params: MatchTeamParams, sheet: TeamSheet | undefined) {
  const toast = useToast();
  const checkMutation = useCheckTeamSheetMutation(params);
  const saveMutation = useSaveTeamSheetMutation(params);
  const [edit, setEdit] = useState<{ entries: SheetEntry[]; isSaved: boolean } | null>(null);
  const [pendingAction, setPendingAction] = useState<'draft' | 'publish' | null>(null);
  const [error, setError] = useState<unknown>(null);

  const players = sheet?.players ?? [];
  // A child can leave the team while the sheet is being edited.
  const entries = (edit?.entries ?? sheet?.entries ?? []).filter((entry) =>
    players.some((player) => player.childId === entry.childId),
  );
  const isDirty = edit?.isSaved === false;
  const { goBackAfterSave } = useDiscardConfirmation(isDirty);

  async function saveDraft() {
    await saveMutation.mutateAsync({ entries, isPublished: false });
    setEdit((current) => (current === edit ? { entries, isSaved: true } : current));
    toast.showSuccess('Draft saved');
  }

  async function publishSheet() {
    const { warnings } = await checkMutation.mutateAsync(entries);
    if (warnings.length > 0 && !(await confirmWarnings(warnings, players))) return;
    await saveMutation.mutateAsync({ entries, isPublished: true });
    toast.showSuccess('Team sheet published');
    goBackAfterSave();
  }

  function runAction(name: 'draft' | 'publish', action: () => Promise<void>) {
    setPendingAction(name);
    setError(null);
    action()
      .catch(setError)
      .finally(() => setPendingAction(null));
  }

  return {
    entries,
    isDirty,
    pendingAction,
    error,
    setEntries(entries: SheetEntry[]) {
      setEdit({ entries, isSaved: false });
      setError(null);
    },
    saveDraft: () => runAction('draft', saveDraft),
    publishSheet: () => runAction('publish', publishSheet),
  };
}

export type SheetEditor = ReturnType<typeof useSheetEditor>;
