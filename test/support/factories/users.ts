import { randomUUID } from 'node:crypto';
import type { User } from '@tune-tracker/core/api/accounts.ts';
import type { Database } from '@tune-tracker/server/database/connection.ts';
import { insertUser } from '@tune-tracker/server/features/accounts/account-repository.ts';
import { createAuthToken } from '@tune-tracker/server/features/auth/auth-token-repository.ts';

type NewUser = Parameters<typeof insertUser>[1];

interface TestUser extends User {
  email: string;
  authToken: string;
}

/** Returns a signed-in user. */
export async function createUser(
  database: Database,
  overrides: Partial<NewUser> = {},
): Promise<TestUser> {
  const values = { email: `${randomUUID()}@example.com`, displayName: 'Test Player', ...overrides };
  const user = await insertUser(database, values);
  const authToken = await createAuthToken(database, user.id, new Date(user.createdAt));
  return { ...user, email: values.email, authToken };
}
