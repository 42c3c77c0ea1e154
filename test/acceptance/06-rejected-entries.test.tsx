import { describe, expect, test } from '@jest/globals';
import { postMutation } from '../../dev/harness/night-client.ts';
import {
  listEntryNames,
  logTypedName,
  openSessionAsRegular,
  startNightServer,
  startSessionServer,
} from '../app/live-log-phone.ts';

test('entries made after the night ended can be logged to a new night', async () => {
  const { server, nightId, opener, coLogger, openLiveLog } = await startNightServer();
  const phone = await openLiveLog(coLogger);
  await logTypedName(phone, 'Early tune');
  await phone.findByLabelText(/^Early tune, Logged by Seán/);
  await phone.setNetworkState('offline');
  await postMutation(server, opener, { type: 'endNight', nightId });
  await logTypedName(phone, 'Late tune');
  await logTypedName(phone, 'Last tune', 'New set');
  await phone.setNetworkState('online');

  await phone.pressControl(/^Late tune, Not saved/);
  await phone.pressControl('Log to a new night');

  await phone.findByLabelText(/^Last tune, Logged by Seán/);
  expect(listEntryNames(phone)).toEqual(['Late tune', 'Last tune']);
  expect(phone.queryByText(/n’t saved/)).toBeNull();
});

describe('a night whose offline start is rejected', () => {
  /** The player leaves the session on another phone before this one syncs. */
  async function startRejectedNight() {
    const fixture = await startSessionServer();
    const { server, sessionId, coLogger } = fixture;
    const phone = await openSessionAsRegular(fixture, coLogger);
    await phone.setNetworkState('offline');
    await phone.pressControl('Start tonight');
    await logTypedName(phone, 'Only tune');
    await postMutation(server, coLogger, { type: 'leaveSession', sessionId });
    await phone.setNetworkState('online');
    await phone.findByLabelText(/^Only tune, Not saved/);
    return phone;
  }

  test('gives the reason', async () => {
    const phone = await startRejectedNight();

    expect(phone.getByText(/^This night wasn’t started.*only regulars/)).toBeOnTheScreen();
  });

  test('takes no more entries', async () => {
    const phone = await startRejectedNight();

    expect(phone.queryByText('Add tune')).toBeNull();
  });

  test('syncs its entries after "Join as a regular and start"', async () => {
    const phone = await startRejectedNight();

    await phone.pressControl('Join as a regular and start');

    expect(await phone.findByLabelText(/^Only tune, Logged by Seán/)).toBeOnTheScreen();
  });

  test('is discarded with its entries, which returns the player to the session', async () => {
    const phone = await startRejectedNight();

    await phone.pressControl('Review');
    await phone.pressControl('Discard: Start the night');

    expect(await phone.findByText('2 changes discarded')).toBeOnTheScreen();
    expect(await phone.findByText('Start tonight')).toBeOnTheScreen();
  });
});
