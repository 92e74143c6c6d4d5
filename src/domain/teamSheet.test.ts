import { addEntry, assignCap, setCaptain, type SheetEntry } from './teamSheet';

function buildEntry(childId: string, capNumber: number, overrides = {}): SheetEntry {
  return { childId, capNumber, isGoalkeeper: false, isCaptain: false, ...overrides };
}

describe('addEntry', () => {
  test('gives a player their previous cap', () => {
    expect(addEntry([], { childId: 'anika', previousCapNumber: 7 }, 20)).toEqual([
      buildEntry('anika', 7),
    ]);
  });

  test('gives the lowest free field cap when the previous cap is taken', () => {
    const entries = [buildEntry('billie', 2), buildEntry('chloe', 7)];

    expect(addEntry(entries, { childId: 'anika', previousCapNumber: 7 }, 20).at(-1)).toEqual(
      buildEntry('anika', 3),
    );
  });

  test('makes the wearer of cap 1 a goalkeeper', () => {
    expect(addEntry([], { childId: 'anika', previousCapNumber: 1 }, 20)).toEqual([
      buildEntry('anika', 1, { isGoalkeeper: true }),
    ]);
  });
});

describe('assignCap', () => {
  test('swaps caps with the player who wears the chosen one', () => {
    expect(assignCap([buildEntry('anika', 7), buildEntry('billie', 4)], 'anika', 4)).toEqual([
      buildEntry('anika', 4),
      buildEntry('billie', 7),
    ]);
  });

  test('moves the goalkeeper role with cap 1', () => {
    const entries = [buildEntry('anika', 7), buildEntry('billie', 1, { isGoalkeeper: true })];

    expect(assignCap(entries, 'anika', 1).map((entry) => entry.isGoalkeeper)).toEqual([
      true,
      false,
    ]);
  });

  test('keeps a reserve goalkeeper in goal after a change of cap', () => {
    const entries = [buildEntry('anika', 13, { isGoalkeeper: true })];

    expect(assignCap(entries, 'anika', 12)).toEqual([
      buildEntry('anika', 12, { isGoalkeeper: true }),
    ]);
  });
});

describe('setCaptain', () => {
  test('replaces the previous captain', () => {
    const entries = [buildEntry('anika', 7), buildEntry('billie', 4, { isCaptain: true })];

    expect(setCaptain(entries, 'anika', true).map((entry) => entry.isCaptain)).toEqual([
      true,
      false,
    ]);
  });
});
