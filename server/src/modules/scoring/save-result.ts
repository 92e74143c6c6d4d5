import type { UserContext } from '../../context.ts';
import { httpProblems } from '../../http/problem.ts';
import { recordAuditEntry } from '../audit/record-audit-entry.ts';
import { createNotifications } from '../notifications/create-notifications.ts';
import { updateMatchRow } from '../water-polo/match-queries.ts';
import { formatMatchTitle, listSchoolTeamIds } from '../water-polo/match-summary.ts';
import { listMemberParents } from '../water-polo/team-queries.ts';
import { changeMatch } from './change-match.ts';
import { scoringProblems } from './problems.ts';
import { countShootoutGoals, deleteScorer, type ScoredMatch } from './queries.ts';
import {
  createForfeitResult,
  createPlayedResult,
  describeResult,
  hasLockedResult,
  isSameResult,
  NO_RESULT,
  type Result,
} from './result.ts';
import type { FinalScore, ResultInput } from './schemas.ts';

async function notifyResult(context: UserContext, match: ScoredMatch, result: Result) {
  const teamIds = listSchoolTeamIds(match);
  if (teamIds.length === 0) return;
  const members = await listMemberParents(context.database, teamIds);
  const teamIdByParentId = new Map(members.map(({ parentId, teamId }) => [parentId, teamId]));
  const heading = hasLockedResult(match) ? 'Result corrected' : 'Result';
  await createNotifications(
    context,
    [...teamIdByParentId].map(([userId, teamId]) => ({
      userId,
      category: 'events',
      title: `${heading}: ${formatMatchTitle(match, teamId)}`,
      body: `${describeResult(match, result)}.`,
      subject: { type: 'match', id: match.id },
    })),
  );
}

async function storeResult(context: UserContext, match: ScoredMatch, result: Result) {
  await updateMatchRow(context.database, match.id, result);
  if (!hasLockedResult(result)) await deleteScorer(context.database, match.id);
  if (hasLockedResult(result) || hasLockedResult(match)) await notifyResult(context, match, result);
}

/** Locks the score of the log. `score` is the scorer's own count, which must agree with it. */
export function finaliseMatch(context: UserContext, matchId: string, score: FinalScore) {
  return changeMatch(context, matchId, ['live', 'final'], async (context, match) => {
    if (match.homeGoals !== score.homeGoals || match.awayGoals !== score.awayGoals) {
      const storedScore = `${match.homeGoals}–${match.awayGoals}`;
      const code = match.status === 'final' ? 'result_already_locked' : 'score_differs_from_log';
      throw scoringProblems.create(code, `the stored score is ${storedScore}`, { storedScore });
    }
    if (match.status === 'final') return;

    const { home, away } = await countShootoutGoals(context.database, matchId);
    const leadingSide = home > away ? 'home' : 'away';
    const result = createPlayedResult(match, score, home === away ? null : leadingSide);
    await storeResult(context, match, result);
  });
}

function createEnteredResult(match: ScoredMatch, input: ResultInput): Result {
  const { outcome, homeGoals, awayGoals } = input;
  if (outcome === 'unplayed') return NO_RESULT;
  if (outcome === 'home_forfeit') return createForfeitResult(match, 'home');
  if (outcome === 'away_forfeit') return createForfeitResult(match, 'away');
  if (homeGoals === null || awayGoals === null) {
    const field = homeGoals === null ? 'homeGoals' : 'awayGoals';
    throw httpProblems.createForField(field, 'required', `${field} is null for a played match`);
  }
  return createPlayedResult(match, { homeGoals, awayGoals }, input.shootoutWinner);
}

/** Enters a result without the log, or corrects a locked one. */
export function enterResult(context: UserContext, matchId: string, input: ResultInput) {
  const allowedStatuses = ['scheduled', 'live', 'final', 'forfeit'] as const;
  return changeMatch(context, matchId, allowedStatuses, async (context, match) => {
    const result = createEnteredResult(match, input);
    if (isSameResult(match, result)) return;

    if (hasLockedResult(match)) {
      if (input.reason === '') {
        const detail = 'reason is empty and the match has a locked result';
        throw scoringProblems.createForField('reason', 'correction_reason_required', detail);
      }
      await recordAuditEntry(context, {
        action: 'correct_result',
        subjectId: matchId,
        summary: `${describeResult(match, match)} became ${describeResult(match, result)}`,
        reason: input.reason,
      });
    }
    await storeResult(context, match, result);
  });
}
