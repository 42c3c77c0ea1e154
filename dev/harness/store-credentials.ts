import { userSchema } from '@tune-tracker/core/api/accounts.ts';
import { CREDENTIALS_FORMAT } from '@tune-tracker/mobile/features/account/account-state.ts';
import {
  writeStoredValue,
  type KeyValueStorage,
} from '@tune-tracker/mobile/storage/stored-value.ts';
import type { SignedInUser } from './server-client.ts';

/** Writes what the app keeps after a sign-in, so that it starts signed in as `user`. */
export function storeCredentials(
  secureStorage: KeyValueStorage,
  user: SignedInUser,
): Promise<void> {
  const credentials = { authToken: user.authToken, user: userSchema.parse(user) };
  return writeStoredValue(secureStorage, CREDENTIALS_FORMAT, credentials);
}
