import { hashSync } from 'bcryptjs';

import { startSession } from '@/server/lib/features/accounts/sessions';
import { createUser } from '@/server/lib/features/accounts/users';
import { transact } from '@/server/lib/platform/transactions';

import { type Actor, clientOf, clubMakers, newEmail, PASSWORD } from './client';

// One cheap hash for everyone keeps a club of fifty quick to set up. tests/api/auth covers the real sign-up.
const passwordHash = hashSync(PASSWORD, 4);

/** People and clubs on an in-process server. */
export function actorsOf(origin: string, { services, logs }) {
  const lastLog = () => logs.at(-1);

  async function signUp(displayName: string, email = newEmail()): Promise<Actor> {
    const { token, user } = await transact(services, {}, async (change) =>
      startSession(
        change,
        services.settings,
        await createUser(change, { email, displayName, passwordHash }),
        'password',
      ),
    );
    return { id: user.id, displayName, email, ...clientOf(origin, token, lastLog) };
  }

  return { nobody: clientOf(origin, undefined, lastLog), signUp, ...clubMakers(signUp) };
}
