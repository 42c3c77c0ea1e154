import { randomUUID } from 'node:crypto';
import { insertUser } from '@tune-tracker/server/features/accounts/account-repository.ts';
import { createAuthToken } from '@tune-tracker/server/features/auth/auth-token-repository.ts';

/** Returns a signed-in user: the User fields, `email` and `authToken`. */
export async function createUser(database, overrides = {}) {
  const values = { email: `${randomUUID()}@example.com`, displayName: 'Test Player', ...overrides };
  const user = await insertUser(database, values);
  const authToken = await createAuthToken(database, user.id, new Date(user.createdAt));
  return { ...user, email: values.email, authToken };
}
