import type { Context } from '../../context.ts';
import { requireFound } from '../../http/problem.ts';
import { getVenueDate } from '../../time/venue-time.ts';
import { lockDraftClassInvoices, updateInvoicePrices } from '../billing/invoice-queries.ts';
import { listOfferings } from './offering-queries.ts';
import { computePrice } from './pricing.ts';

/**
 * Call it in the transaction that has locked the classes and changed their sessions. A draft keeps
 * its quoted unit price, and never exceeds the amount that the parent confirmed.
 */
export async function repriceClassInvoices(
  { database, timeZone }: Context,
  classIds: string[],
): Promise<void> {
  const drafts = await lockDraftClassInvoices(database, classIds);
  if (drafts.length === 0) return;
  const classes = await listOfferings(database, drafts);
  const classesById = new Map(classes.map((offering) => [offering.id, offering]));

  const prices = drafts.map((draft) => {
    const offering = requireFound(classesById.get(draft.classId), 'class');
    const confirmedSessionCount = draft.confirmedSessionCount ?? draft.chargedDates.length;
    const price = computePrice(
      { ...offering, unitPriceCents: draft.unitPriceCents },
      getVenueDate(draft.createdAt, timeZone),
      confirmedSessionCount,
    );
    return { ...price, id: draft.id, confirmedSessionCount };
  });
  await updateInvoicePrices(database, prices);
}
