import { randomUUID } from 'node:crypto';
import { isDeepStrictEqual } from 'node:util';
import { addMilliseconds, MINUTE_MS } from '../../../time/clock.ts';
import { toVenueInstant } from '../../../time/venue-time.ts';
import type { MatchSummary } from '../match-summary-queries.ts';
import { hasStarted } from '../match-summary.ts';
import { toNameKey } from './name-key.ts';
import { getMatchKey, getRoundKey, type DrawMatch } from './parse-draw.ts';

const DEFAULT_ARRIVAL_LEAD_MS = 30 * MINUTE_MS;

interface NamedRecord {
  id: string;
  name: string;
  squadName?: string | null;
}

export interface StoredDraw {
  teams: NamedRecord[];
  venues: NamedRecord[];
  matches: MatchSummary[];
}

/** Finds a team or venue by name, and collects a new record for each unknown name. */
class NameIndex {
  readonly newRecords: NamedRecord[] = [];
  private readonly recordsByKey: Map<string, NamedRecord>;

  constructor(records: NamedRecord[]) {
    this.recordsByKey = new Map(records.map((record) => [toNameKey(record.name), record]));
  }

  resolveName(name: string): NamedRecord {
    const knownRecord = this.recordsByKey.get(toNameKey(name));
    if (knownRecord) return knownRecord;
    const record = { id: randomUUID(), name };
    this.recordsByKey.set(toNameKey(name), record);
    this.newRecords.push(record);
    return record;
  }
}

function getStoredKey({ stage, round, homeTeam, awayTeam }: MatchSummary): string {
  return getMatchKey({
    stage,
    round,
    homeTeamName: homeTeam.name,
    awayTeamName: awayTeam?.name ?? null,
  });
}

/**
 * An arrival or bus time that the file does not give keeps its distance from the start, unless the
 * bus would then leave after the arrival.
 */
function planTimes(
  row: DrawMatch,
  stored: MatchSummary | undefined,
  isSchoolMatch: boolean,
  timeZone: string,
) {
  const toInstant = (time: string | null) =>
    time ? toVenueInstant(row.date, time, timeZone) : null;
  const startsAt = toVenueInstant(row.date, row.startTime, timeZone);
  const shiftMs = startsAt.getTime() - (stored?.startsAt ?? startsAt).getTime();
  const shiftInstant = (instant?: Date | null) =>
    instant ? addMilliseconds(instant, shiftMs) : null;
  const needsArrival = !stored && isSchoolMatch && row.awayTeamName !== null;
  const defaultArrival = needsArrival ? addMilliseconds(startsAt, -DEFAULT_ARRIVAL_LEAD_MS) : null;
  const arrivesAt = toInstant(row.arrivalTime) ?? shiftInstant(stored?.arrivesAt) ?? defaultArrival;
  const busDepartsAt = toInstant(row.busTime) ?? shiftInstant(stored?.busDepartsAt);
  if (!arrivesAt || !busDepartsAt || busDepartsAt <= arrivesAt) {
    return { startsAt, arrivesAt, busDepartsAt };
  }
  return { startsAt, arrivesAt: toInstant(row.arrivalTime), busDepartsAt: toInstant(row.busTime) };
}

/** A new start time reinstates a postponed match. */
function planStatus(row: DrawMatch, stored: MatchSummary | undefined, startsAt: Date) {
  if (row.awayTeamName === null) return 'bye' as const;
  return stored && isDeepStrictEqual(stored.startsAt, startsAt) ? stored.status : 'scheduled';
}

type PlannedValues = Pick<MatchSummary, 'startsAt' | 'arrivesAt' | 'busDepartsAt' | 'notes'> & {
  homeTeamId: string;
  venueId: string | null;
};

function chooseAction(values: PlannedValues, stored: MatchSummary | undefined) {
  if (!stored) return 'create' as const;
  const { startsAt, arrivesAt, busDepartsAt, notes, homeTeam, venue } = stored;
  const storedValues: PlannedValues = {
    startsAt,
    arrivesAt,
    busDepartsAt,
    notes,
    homeTeamId: homeTeam.id,
    venueId: venue?.id ?? null,
  };
  if (isDeepStrictEqual(values, storedValues)) return 'unchanged' as const;
  return hasStarted(stored) || stored.status === 'cancelled'
    ? ('locked' as const)
    : ('update' as const);
}

/** What importing `rows` would write. It reads and writes nothing itself. */
export function planImport(rows: DrawMatch[], storedDraw: StoredDraw, timeZone: string) {
  const teams = new NameIndex(storedDraw.teams);
  const venues = new NameIndex(storedDraw.venues);
  const storedByKey = new Map(storedDraw.matches.map((match) => [getStoredKey(match), match]));

  const matches = rows.map((row) => {
    const stored = storedByKey.get(getMatchKey(row));
    const homeTeam = teams.resolveName(row.homeTeamName);
    const awayTeam = row.awayTeamName === null ? null : teams.resolveName(row.awayTeamName);
    const venue = row.venueName === null ? stored?.venue : venues.resolveName(row.venueName);
    const isSchoolMatch = Boolean(homeTeam.squadName ?? awayTeam?.squadName);
    const values = {
      ...planTimes(row, stored, isSchoolMatch, timeZone),
      notes: row.notes ?? stored?.notes ?? '',
      homeTeamId: homeTeam.id,
      venueId: venue?.id ?? null,
    };
    return {
      rowNumber: row.rowNumber,
      action: chooseAction(values, stored),
      stored,
      isSchoolMatch,
      homeTeamName: homeTeam.name,
      awayTeamName: awayTeam?.name ?? null,
      venueName: venue?.name ?? null,
      columns: {
        ...values,
        id: stored?.id ?? randomUUID(),
        round: stored?.round ?? row.round,
        stage: row.stage,
        status: planStatus(row, stored, values.startsAt),
        awayTeamId: awayTeam?.id ?? null,
      },
    };
  });

  const roundKeys = new Set(rows.map(getRoundKey));
  const listedMatches = new Set(matches.map((match) => match.stored));
  const unlistedMatches = storedDraw.matches.filter(
    (match) =>
      roundKeys.has(getRoundKey(match)) &&
      !listedMatches.has(match) &&
      !hasStarted(match) &&
      match.status !== 'cancelled',
  );
  return { matches, unlistedMatches, newTeams: teams.newRecords, newVenues: venues.newRecords };
}
