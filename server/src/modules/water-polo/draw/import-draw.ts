import { runInTransaction, type Context } from '../../../context.ts';
import { requireFound } from '../../../http/problem.ts';
import { lockCompetition } from '../competition-queries.ts';
import { listMatchesById } from '../match-queries.ts';
import type { MatchSummary } from '../match-summary-queries.ts';
import { notifyMatchChanges } from '../notify-match-changes.ts';
import { waterPoloProblems } from '../problems.ts';
import { loadPlan } from './load-plan.ts';
import { parseDraw, type Draw } from './parse-draw.ts';
import {
  insertOpponents,
  insertVenues,
  lockCompetitionMatches,
  lockVenues,
  upsertMatches,
} from './queries.ts';

function assertNoErrors({ errors: [error] }: Draw): void {
  if (!error) return;
  const location = error.rowNumber === null ? 'file' : `row ${error.rowNumber}`;
  throw waterPoloProblems.create('draw_has_errors', `${location}: ${error.code}`);
}

async function notifyUpdates(context: Context, previousMatches: MatchSummary[]): Promise<void> {
  if (previousMatches.length === 0) return;
  const matchIds = previousMatches.map((match) => match.id);
  const matches = await listMatchesById(context.database, matchIds);
  const matchesById = new Map(matches.map((match) => [match.id, match]));
  const edits = previousMatches.map((before) => ({
    before,
    after: matchesById.get(before.id) ?? null,
  }));
  await notifyMatchChanges(context, edits);
}

/** Writes the whole file or, if any row has an error, nothing. */
export function importDraw(context: Context, competitionId: string, bytes: Buffer) {
  return runInTransaction(context, async (context) => {
    const { database } = context;
    const competition = requireFound(await lockCompetition(database, competitionId), 'competition');
    const draw = parseDraw(bytes, competition);
    assertNoErrors(draw);

    await lockCompetitionMatches(database, competitionId);
    await lockVenues(database);
    const plan = await loadPlan(context, competitionId, draw);
    const created = plan.matches.filter((match) => match.action === 'create');
    const updated = plan.matches.filter((match) => match.action === 'update');
    const rows = [...created, ...updated].map((match) => ({ ...match.columns, competitionId }));

    await insertOpponents(database, competitionId, plan.newTeams);
    await insertVenues(database, plan.newVenues);
    await upsertMatches(database, rows);
    await notifyUpdates(
      context,
      updated.flatMap((match) => match.stored ?? []),
    );
    return { createdCount: created.length, updatedCount: updated.length };
  });
}
