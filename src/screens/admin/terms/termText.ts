import { formatCount } from '../../../domain/text';
import type { Schema } from '../../../services/api/types';

export const TERM_STATUS_LABELS: Record<Schema<'AdminTerm'>['status'], string> = {
  upcoming: 'Coming up',
  current: 'This term',
  finished: 'Finished',
  archived: 'Archived',
};

export function describeTermUpdate(update: Schema<'AdminTermUpdate'>): string {
  const { addedSessionCount, removedSessionCount, keptSessionCount } = update;
  const sentences = [
    'Term saved.',
    addedSessionCount > 0 && `${formatCount(addedSessionCount, 'session')} added.`,
    removedSessionCount > 0 && `${formatCount(removedSessionCount, 'session')} removed.`,
    keptSessionCount > 0 && `${keptSessionCount} kept because the roll was marked.`,
  ];
  return sentences.filter(Boolean).join(' ');
}

export function describeClassCopy(result: Schema<'ClassCopyResult'>): string {
  const { copiedCount, skippedCount, reassignedCount } = result;
  const sentences = [
    copiedCount > 0 && 'Families can enrol now.',
    skippedCount > 0 &&
      `${formatCount(skippedCount, 'class', 'classes')} skipped: already here, or with no date in this term.`,
    reassignedCount > 0 &&
      `${formatCount(reassignedCount, 'class', 'classes')} assigned to you because the coach has left.`,
  ];
  return sentences.filter(Boolean).join(' ') || 'That term has no running classes.';
}
