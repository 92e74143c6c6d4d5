interface Session {
  sessionDate: string;
  cancelledAt: Date | null;
  isMarked: boolean;
}

/** A past session can be cancelled too, to record that it did not run, unless it is marked. */
export function canCancelSession(session: Session): boolean {
  return session.cancelledAt === null && !session.isMarked;
}

export function canAssignSubstitute(session: Session, today: string): boolean {
  return session.cancelledAt === null && session.sessionDate >= today;
}
