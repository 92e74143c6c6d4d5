import type { Schema } from '../../../services/api/types';

/** The child with `childId`; otherwise the first who can join, or who already has. */
export function selectChild(
  eligibilities: Schema<'ChildEligibility'>[],
  childId: string | undefined,
) {
  return (
    eligibilities.find(({ child }) => child.id === childId) ??
    eligibilities.find(({ action }) => action !== 'none' && action !== 'view_enrolment') ??
    eligibilities.find(({ action }) => action !== 'none') ??
    eligibilities.at(0)
  );
}
