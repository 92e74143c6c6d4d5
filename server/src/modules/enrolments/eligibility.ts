import type { z } from 'zod';
import { getAge } from '../../time/dates.ts';
import type { Candidate } from './candidate-queries.ts';
import {
  hasFreeCapacity,
  listRemainingDates,
  type Offering,
  type OfferingState,
} from './offering.ts';
import { enrolmentProblems } from './problems.ts';
import type { refusalSchema } from './schemas.ts';

type Refusal = z.output<typeof refusalSchema>;

const REFUSAL_DETAILS: Record<Refusal['code'], string> = {
  outside_age_range: "the child's age on the start date is outside minAge and maxAge",
  enrolment_overlap: 'the child has an active or pending enrolment at an overlapping time',
  enrolment_closed: 'the class or camp takes no new enrolments',
  no_remaining_sessions: 'the class has no remaining session, or the camp has started',
};

function getMinuteRange({ startTime, durationMin }: Offering) {
  const start = Number(startTime.slice(0, 2)) * 60 + Number(startTime.slice(3));
  return { start, end: start + durationMin };
}

/** A camp's weekday is null, so a camp overlaps only another camp. */
export function isOverlapping(a: Offering, b: Offering): boolean {
  if (a.weekday !== b.weekday || a.startDate > b.endDate || b.startDate > a.endDate) return false;
  const [first, second] = [getMinuteRange(a), getMinuteRange(b)];
  return first.start < second.end && second.start < first.end;
}

function findOverlapRefusal(offering: Offering, child: Candidate): Refusal | null {
  const overlapping = child.liveEnrolments.find(
    (other) =>
      other.status !== 'waitlisted' &&
      other.offering.id !== offering.id &&
      isOverlapping(other.offering, offering),
  );
  return overlapping ? { code: 'enrolment_overlap', className: overlapping.offering.name } : null;
}

export function findRefusal(
  offering: OfferingState,
  child: Candidate,
  today: string,
): Refusal | null {
  const className = offering.name;
  const age = getAge(child.dob, offering.startDate);
  if (offering.isClosed || offering.isWithdrawn) return { code: 'enrolment_closed', className };
  if (listRemainingDates(offering, today).length === 0) {
    return { code: 'no_remaining_sessions', className };
  }
  if (age < (offering.minAge ?? -Infinity) || age > (offering.maxAge ?? Infinity)) {
    return { code: 'outside_age_range', className };
  }
  return findOverlapRefusal(offering, child);
}

/** Closing a class stops new offers, but not one that is already made. */
export function findOfferRefusal(offering: OfferingState, child: Candidate, today: string) {
  return findRefusal({ ...offering, isClosed: false }, child, today);
}

export function assertNoRefusal(refusal: Refusal | null): void {
  if (!refusal) return;
  const { code, className } = refusal;
  throw enrolmentProblems.create(code, REFUSAL_DETAILS[code], { className });
}

/** What the parent of `child` can do next with `offering`. */
export function evaluateEligibility(offering: OfferingState, child: Candidate, today: string) {
  const enrolment = child.liveEnrolments.find((live) => live.offering.id === offering.id) ?? null;
  const facts = { child, enrolment, age: getAge(child.dob, offering.startDate) };
  if (enrolment?.pendingReason === 'waitlist_offer') {
    const refusal = findOfferRefusal(offering, child, today);
    return { ...facts, action: 'accept_offer', refusal } as const;
  }
  if (enrolment) return { ...facts, action: 'view_enrolment', refusal: null } as const;

  const refusal = findRefusal(offering, child, today);
  if (refusal) return { ...facts, action: 'none', refusal } as const;
  const action = hasFreeCapacity(offering) ? 'enrol' : 'join_waitlist';
  return { ...facts, action, refusal } as const;
}
