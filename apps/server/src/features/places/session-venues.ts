import type { DatabaseTransaction } from '../../database/connection.ts';
import type { SessionRow } from '../sessions/session-repository.ts';
import { deletePlaces, savePlaces } from './place-repository.ts';
import type { PlaceRecord } from './place-terms.ts';

export function convertSessionToPlace(session: SessionRow): PlaceRecord {
  return {
    id: `session:${session.id}`,
    kind: 'venue',
    name: session.venueName,
    irishName: null,
    alternateNames: [],
    address: session.address,
    latitude: session.lat,
    longitude: session.lng,
    population: null,
  };
}

/** Adds the session's venue to place search, or removes it if the session is archived. */
export function updateSessionVenue(
  transaction: DatabaseTransaction,
  session: SessionRow,
): Promise<void> {
  const place = convertSessionToPlace(session);
  return session.archived
    ? deletePlaces(transaction, [place.id])
    : savePlaces(transaction, [place]);
}
