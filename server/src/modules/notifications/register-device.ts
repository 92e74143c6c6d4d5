import { runInTransaction, type UserContext } from '../../context.ts';
import { deleteSessionDevices, upsertDevice } from './delivery-queries.ts';

/** Makes `deviceToken` the one device of the request's session. */
export async function registerDevice(context: UserContext, deviceToken: string): Promise<void> {
  const { user, pushGateway, logger } = context;
  await runInTransaction(context, async ({ database }) => {
    await deleteSessionDevices(database, user.tokenHash);
    await upsertDevice(database, { deviceToken, userId: user.id, authTokenHash: user.tokenHash });
  });

  // The app registers on every launch, so a failed call to the vendor is repeated then.
  try {
    await pushGateway?.register(deviceToken);
  } catch (err) {
    logger.warn({ err }, 'PushGateway.register failed');
  }
}
