import type { z } from 'zod';
import type { AuthenticatedUser, UserContext } from '../../context.ts';
import { requireFound } from '../../http/problem.ts';
import { findEmergencyContact, findProfile } from './queries.ts';
import type { profileSchema } from './schemas.ts';

type Profile = z.input<typeof profileSchema>;

function getSetupStep(
  user: AuthenticatedUser,
  profile: { mobile: string; childCount: number; hasDeletedChild: boolean },
): Profile['setupStep'] {
  if (!user.isEmailConfirmed) return 'confirm_email';
  if (profile.mobile === '') return 'details';
  const hasAddedChild = profile.childCount > 0 || profile.hasDeletedChild;
  return user.role === 'parent' && !hasAddedChild ? 'first_child' : null;
}

export async function getProfile({ database, user, now }: UserContext): Promise<Profile> {
  const profile = requireFound(await findProfile(database, user.id), 'profile');
  return {
    ...profile,
    role: user.role,
    notifyPrefs: {
      news: profile.notifyNews,
      events: profile.notifyEvents,
      classes: profile.notifyClasses,
      payments: profile.notifyPayments,
    },
    setupStep: getSetupStep(user, profile),
    serverTime: now,
  };
}

export async function getEmergencyContact({ database, user }: UserContext) {
  return requireFound(await findEmergencyContact(database, user.id), 'profile');
}
