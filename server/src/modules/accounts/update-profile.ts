import type { UserContext } from '../../context.ts';
import { updateAccount } from '../auth/queries.ts';
import { getProfile } from './get-profile.ts';
import { updateProfileRow } from './queries.ts';
import type { NotifyPrefsInput, ProfileInput } from './schemas.ts';

export async function updateProfile(context: UserContext, input: ProfileInput) {
  await updateProfileRow(context.database, context.user.id, input, context.now);
  return getProfile(context);
}

export async function updateNotifyPrefs(context: UserContext, prefs: NotifyPrefsInput) {
  await updateAccount(context.database, context.user.id, {
    notifyNews: prefs.news,
    notifyEvents: prefs.events,
    notifyClasses: prefs.classes,
    notifyPayments: prefs.payments,
  });
  return getProfile(context);
}
