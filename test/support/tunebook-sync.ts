import { waitUntil } from './wait-until.ts';

/** Polls the user's sync until `isExpected` accepts it, and returns it. */
export function waitForSync({ sendRequest }, user, isExpected = ({ phase }) => phase === 'done') {
  return waitUntil(async () => {
    const { sync } = (await sendRequest('GET', '/sync-tunebook', { user })).body;
    return isExpected(sync) && sync;
  });
}

export function startSync({ sendRequest }, user, memberId, status) {
  return sendRequest('POST', '/sync-tunebook', { user, body: { memberId, status } });
}

export async function listOwnTunes({ sendRequest }, user) {
  return (await sendRequest('GET', '/me/tunes', { user })).body.tunes;
}
