import type { Context } from '../../context.ts';
import { getVenueDate } from '../../time/venue-time.ts';
import { lockDraftClassInvoices, updateInvoice } from '../billing/invoice-queries.ts';
import { getOffering, lockOffering } from './offering-queries.ts';
import { computePrice } from './pricing.ts';

/** Call it in the transaction that changes sessions. A draft keeps the price that it was quoted. */
export async function repriceClassInvoices(context: Context, classId: string): Promise<void> {
  const { database, timeZone } = context;
  await lockOffering(database, { classId });
  const offering = await getOffering(database, { classId });
  for (const { id, unitPriceCents, createdAt } of await lockDraftClassInvoices(database, classId)) {
    const price = computePrice({ ...offering, unitPriceCents }, getVenueDate(createdAt, timeZone));
    await updateInvoice(database, id, price);
  }
}
