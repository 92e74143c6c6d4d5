export interface MarkedChild {
  id: string;
  present: boolean | null;
}

/** `marks` are oldest first; the last mark of each child replaces the stored one. */
export function applyMarks<Child extends MarkedChild>(
  children: Child[],
  marks: { childId: string; present: boolean | null }[],
): Child[] {
  const markByChildId = new Map(marks.map((mark) => [mark.childId, mark]));
  return children.map((child) => {
    const mark = markByChildId.get(child.id);
    return mark ? { ...child, present: mark.present } : child;
  });
}

export function countMarks(children: MarkedChild[], present: boolean | null): number {
  return children.filter((child) => child.present === present).length;
}

/** The label of the button that marks every unmarked child; a reported absence is marked absent. */
export function formatBulkMarkLabel(
  children: (MarkedChild & { isReportedAbsent?: boolean })[],
): string {
  const unmarkedChildren = children.filter((child) => child.present === null);
  const absentCount = unmarkedChildren.filter((child) => child.isReportedAbsent).length;
  const presentCount = unmarkedChildren.length - absentCount;
  if (presentCount === children.length) return 'Mark all present';
  if (presentCount === 0) return `Mark ${absentCount} absent`;
  if (absentCount > 0) return `Mark ${presentCount} present, ${absentCount} absent`;
  return presentCount === 1
    ? 'Mark the last one present'
    : `Mark the other ${presentCount} present`;
}
