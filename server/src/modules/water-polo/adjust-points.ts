import { runInTransaction, type UserContext } from '../../context.ts';
import { httpProblems } from '../../http/problem.ts';
import { recordAuditEntry } from '../audit/record-audit-entry.ts';
import { insertAdjustment } from './standings-queries.ts';
import { lockTeam } from './team-queries.ts';
import type { AdjustmentInput } from './team-schemas.ts';

function describeAdjustment(teamName: string, points: number): string {
  const amount = `${Math.abs(points)} ladder ${Math.abs(points) === 1 ? 'point' : 'points'}`;
  return points > 0 ? `Added ${amount} to ${teamName}` : `Deducted ${amount} from ${teamName}`;
}

/** An adjustment is never edited or deleted; an opposite one reverses it. */
export function adjustPoints(context: UserContext, competitionId: string, input: AdjustmentInput) {
  return runInTransaction(context, async (context) => {
    const team = await lockTeam(context.database, input.teamId);
    if (team?.competitionId !== competitionId) {
      throw httpProblems.createForField('teamId', 'invalid', 'teamId is not in the competition');
    }
    await insertAdjustment(context.database, { ...input, createdAt: context.now });
    await recordAuditEntry(context, {
      action: 'adjust_points',
      subjectId: team.id,
      summary: describeAdjustment(team.name, input.points),
      reason: input.reason,
    });
  });
}
