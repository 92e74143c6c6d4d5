import type { Context } from '../../src/context.ts';

/** Fills an empty database with a school whose dates are relative to `context.today`. */
export async function seedDatabase(context: Context): Promise<void> {
  await context.database
    .updateTable('settings')
    .set({ schoolName: 'Wattle Bay Aquatics' })
    .execute();
}
