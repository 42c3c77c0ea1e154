import type { DatabaseTransaction } from '../../database/connection.ts';
import type { SessionRow } from '../sessions/session-repository.ts';
import { deletePlaces, savePlaces } from './place-repository.ts';

/** Adds the session's venue to place search, or removes it if the session is archived. */
export function updateSessionVenue(
  transaction: DatabaseTransaction,
  session: SessionRow,
): Promise<void> {
  const id = `session:${session.id}`;
  if (session.archived) return deletePlaces(transaction, [id]);
  return savePlaces(transaction, [
    {
      id,
      kind: 'venue',
      name: session.venueName,
      irishName: null,
      alternateNames: [],
      address: session.address,
      latitude: session.lat,
      longitude: session.lng,
      population: null,
    },
  ]);
}
