import { randomUUID } from 'node:crypto';
import { getAge } from '../../../src/time/dates.ts';
import type { SeedChild } from './accounts.ts';
import type { SeedClass } from './classes.ts';
import type { SeedLevel } from './programs.ts';

export interface SeedEnrolment {
  id: string;
  child: SeedChild;
  seedClass: SeedClass;
  /** The child's level during that term. */
  level: SeedLevel;
  startDate: string;
}

function getStartMinute({ startTime }: SeedClass): number {
  return Number(startTime.slice(0, 2)) * 60 + Number(startTime.slice(3));
}

function isOverlapping(first: SeedClass, second: SeedClass): boolean {
  return (
    first.term === second.term &&
    first.weekday === second.weekday &&
    getStartMinute(first) < getStartMinute(second) + second.durationMin &&
    getStartMinute(second) < getStartMinute(first) + first.durationMin
  );
}

/** Class enrolments in memory, with the checks that keep them within the server's rules. */
export class EnrolmentPlan {
  readonly enrolments: SeedEnrolment[] = [];

  addEnrolment(child: SeedChild, seedClass: SeedClass, overrides: Partial<SeedEnrolment> = {}) {
    const { level, term } = seedClass;
    this.enrolments.push({
      id: randomUUID(),
      child,
      seedClass,
      level,
      startDate: term.startDate,
      ...overrides,
    });
  }

  countEnrolments(seedClass: SeedClass): number {
    return this.enrolments.filter((enrolment) => enrolment.seedClass === seedClass).length;
  }

  listClasses(child: SeedChild): SeedClass[] {
    return this.enrolments
      .filter((enrolment) => enrolment.child === child)
      .map(({ seedClass }) => seedClass);
  }

  /** Checks age, gender and overlap, but not capacity. */
  isEligible(child: SeedChild, seedClass: SeedClass): boolean {
    const age = getAge(child.dob, seedClass.term.startDate);
    return (
      age >= seedClass.minAge &&
      age <= seedClass.maxAge &&
      (seedClass.gender ?? child.gender) === child.gender &&
      !this.listClasses(child).some((otherClass) => isOverlapping(otherClass, seedClass))
    );
  }

  canEnrol(child: SeedChild, seedClass: SeedClass): boolean {
    return (
      this.isEligible(child, seedClass) && this.countEnrolments(seedClass) < seedClass.capacity
    );
  }
}
