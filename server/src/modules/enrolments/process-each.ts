import { runInTransaction, type Context } from '../../context.ts';

/**
 * Runs `process` for each record in its own transaction. A failure does not stop the others; all
 * failures are thrown together at the end.
 */
export async function processEach(
  context: Context,
  records: { id: string }[],
  process: (context: Context, id: string) => Promise<void>,
): Promise<void> {
  const errors: unknown[] = [];
  for (const { id } of records) {
    await runInTransaction(context, (context) => process(context, id)).catch((error: unknown) =>
      errors.push(error),
    );
  }
  if (errors.length > 0) {
    throw new AggregateError(errors, `${errors.length} of ${records.length} records failed`, {
      cause: errors[0],
    });
  }
}
