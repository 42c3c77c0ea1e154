import { expect, test } from '@jest/globals';
import { waitFor } from '@testing-library/react-native';
import {
  listEntryNames,
  logTunes,
  openSessionAsRegular,
  pickTune,
  startSessionServer,
} from '../app/live-log-phone.ts';

test('acceptance 5: a second phone shows a set of 3 tunes in the same order within 3 s', async () => {
  const fixture = await startSessionServer();
  const phoneA = await openSessionAsRegular(fixture, fixture.opener);
  await phoneA.pressControl('Start tonight');
  await phoneA.findByText('1 logging · 0 tunes');
  const phoneB = await openSessionAsRegular(fixture, fixture.coLogger);
  await phoneB.pressControl('Join tonight · 1 logging');
  await phoneB.findByText('2 logging · 0 tunes');

  await phoneA.pressControl('New set');
  await pickTune(phoneA, 'The Silver Spear');
  await logTunes(phoneA, ['The Banshee', 'Drowsy Maggie']);

  await waitFor(
    () =>
      expect(listEntryNames(phoneB)).toEqual(['The Silver Spear', 'The Banshee', 'Drowsy Maggie']),
    { timeout: 3000 },
  );
});
