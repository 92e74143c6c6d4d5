import type { Schema } from '../services/api/types';
import { listNumbers } from './numbers';

export type SheetEntry = Schema<'TeamSheetEntry'>;

const GOALKEEPER_CAP_NUMBER = 1;

/** Gives the player their previous cap if it is free, and otherwise the lowest free field cap. */
export function addEntry(
  entries: SheetEntry[],
  player: { childId: string; previousCapNumber: number | null },
  maxCapNumber: number,
): SheetEntry[] {
  const fieldCapNumbers = listNumbers(maxCapNumber).slice(1);
  const capNumber = [player.previousCapNumber, ...fieldCapNumbers, GOALKEEPER_CAP_NUMBER].find(
    (number) => number !== null && !entries.some((entry) => entry.capNumber === number),
  );
  if (!capNumber) return entries;
  const isGoalkeeper = capNumber === GOALKEEPER_CAP_NUMBER;
  return [...entries, { childId: player.childId, capNumber, isGoalkeeper, isCaptain: false }];
}

export function removeEntry(entries: SheetEntry[], childId: string): SheetEntry[] {
  return entries.filter((entry) => entry.childId !== childId);
}

/** Moving to or from cap 1 makes or unmakes a goalkeeper. */
function moveToCap(entry: SheetEntry, capNumber: number): SheetEntry {
  const hasGoalkeeperCap = [entry.capNumber, capNumber].includes(GOALKEEPER_CAP_NUMBER);
  const isGoalkeeper = hasGoalkeeperCap ? capNumber === GOALKEEPER_CAP_NUMBER : entry.isGoalkeeper;
  return { ...entry, capNumber, isGoalkeeper };
}

/** A player who already wears `capNumber` swaps caps with `childId`. */
export function assignCap(entries: SheetEntry[], childId: string, capNumber: number): SheetEntry[] {
  const previousCapNumber = entries.find((entry) => entry.childId === childId)?.capNumber;
  if (previousCapNumber === undefined || previousCapNumber === capNumber) return entries;
  return entries.map((entry) => {
    if (entry.childId === childId) return moveToCap(entry, capNumber);
    return entry.capNumber === capNumber ? moveToCap(entry, previousCapNumber) : entry;
  });
}

export function setGoalkeeper(entries: SheetEntry[], childId: string, isGoalkeeper: boolean) {
  return entries.map((entry) => (entry.childId === childId ? { ...entry, isGoalkeeper } : entry));
}

/** A sheet has at most one captain. */
export function setCaptain(entries: SheetEntry[], childId: string, isCaptain: boolean) {
  return entries.map((entry) => ({ ...entry, isCaptain: isCaptain && entry.childId === childId }));
}
