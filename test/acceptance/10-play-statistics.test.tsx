import { expect, test } from '@jest/globals';
import { waitFor } from '@testing-library/react-native';
import { MIN_COVERAGE_PLAY_COUNT } from '@tune-tracker/mobile/features/insights/coverage.ts';
import { postMutation } from '../../dev/harness/night-client.ts';
import { getDemoTuneId } from '../../dev/server/demo/seed-demo-catalog.ts';
import { waitForCachedText } from '../app/live-log-phone.ts';
import { renderApp } from '../app/render-app.tsx';
import { startServer } from '../app/start-server.ts';
import { createNight } from '../support/factories/nights.ts';
import { createPlayedSession, repeatTune } from '../support/factories/plays.ts';
import { addUserTune } from '../support/factories/user-tunes.ts';

const KESH = getDemoTuneId('The Kesh');
const BUTTERFLY = getDemoTuneId('The Butterfly');
const SILVER_SPEAR = getDemoTuneId('The Silver Spear');

/** 40 plays. The user knows The Kesh: 22 / 40 = 55%. The others add 11 / 40 = 27.5% and 7 / 40 = 17.5%. */
const EXAMPLE_SETS = [
  ...repeatTune(KESH, 22),
  ...repeatTune(BUTTERFLY, 11),
  ...repeatTune(SILVER_SPEAR, 7),
  [null],
];

/** Creates one session, and a user who knows The Kesh. */
async function setUpSession({ sets, isRegular = true }) {
  const server = await startServer({ now: '2027-01-07T21:47:00Z' });
  const user = await server.signInUser();
  const sessionId = await createPlayedSession(server.database, {
    regular: isRegular ? user : undefined,
    sets,
  });
  await addUserTune(server.database, { userId: user.id, tuneId: KESH, status: 'known' });
  return { server, user, sessionId, launchApp: (path) => renderApp(server, { user, path }) };
}

/** Three of the nights are in the last 90 days. */
async function openTuneLoggedOnFourNights() {
  const { server, sessionId, launchApp } = await setUpSession({ sets: [[KESH]] });
  for (const date of ['2026-12-17', '2026-11-19', '2026-06-04']) {
    await createNight(server.database, { sessionId, date, sets: [[KESH]] });
  }
  return launchApp(`/tunes/${KESH}`);
}

test('acceptance 10: a tune logged on 4 nights of the user’s session shows a play count of 4', async () => {
  const phone = await openTuneLoggedOnFourNights();

  expect(await phone.findByLabelText(/^Plays at your sessions/)).toHaveTextContent('4plays');
});

test('the count for the last 90 days omits an older night', async () => {
  const phone = await openTuneLoggedOnFourNights();

  expect(await phone.findByLabelText(/^Plays in the last 90 days/)).toHaveTextContent(
    '3last 90 days',
  );
});

test('the play count includes a session once the user joins it', async () => {
  const { launchApp } = await setUpSession({ sets: repeatTune(KESH, 2), isRegular: false });
  const phone = await launchApp(`/tunes/${KESH}`);

  await phone.pressControl(/Test Session/);
  await phone.pressControl('Join');
  await phone.pressControl('Back');

  expect(await phone.findByLabelText('Plays at your sessions: 2')).toBeOnTheScreen();
});

test('the play count omits a session once the user leaves it', async () => {
  const { launchApp } = await setUpSession({ sets: repeatTune(KESH, 2) });
  const phone = await launchApp(`/tunes/${KESH}`);
  await phone.findByLabelText('Plays at your sessions: 2');

  await phone.pressControl(/Test Session/);
  await phone.pressControl('Leave');
  await phone.pressControl('Leave session');
  await phone.pressControl('Back');

  expect(await phone.findByLabelText('Plays at your sessions: 0')).toBeOnTheScreen();
});

test('the play count in My Tunes follows a logged tune', async () => {
  const { sessionId, launchApp } = await setUpSession({ sets: repeatTune(KESH, 2) });
  const phone = await launchApp('/tunes');
  await phone.findByText('2 plays');

  await phone.openDeepLink(`/sessions/${sessionId}`);
  await phone.pressControl('Start tonight');
  await phone.pressControl('Add tune');
  await phone.pressControl(/The Kesh/);
  await phone.openDeepLink('/tunes');

  expect(await phone.findByText('3 plays')).toBeOnTheScreen();
});

test('Session detail shows the coverage of the worked example', async () => {
  const { sessionId, launchApp } = await setUpSession({ sets: EXAMPLE_SETS });

  const phone = await launchApp(`/sessions/${sessionId}`);

  expect(await phone.findByText('55%')).toBeOnTheScreen();
  expect(phone.getByText('Learn 2 tunes to reach 100%')).toBeOnTheScreen();
});

test('Learn next shows the gains of the worked example, largest first', async () => {
  const { launchApp } = await setUpSession({ sets: EXAMPLE_SETS });

  const phone = await launchApp('/learn-next');

  const [firstRow, secondRow] = await phone.findAllByRole('button', { name: /\+[\d.]+%/ });
  expect(firstRow).toHaveTextContent(/The Butterfly.*\+27\.5%/);
  expect(secondRow).toHaveTextContent(/The Silver Spear.*\+17\.5%/);
});

test('a session row’s coverage follows a status change', async () => {
  const { launchApp } = await setUpSession({ sets: EXAMPLE_SETS });
  const phone = await launchApp('/sessions');
  await phone.findByText('You know 55%');

  await phone.openDeepLink(`/tunes/${BUTTERFLY}`);
  await phone.pressControl('Known', 'radio');
  await phone.pressControl('Sessions', 'tab');

  // (22 + 11) / 40 = 82.5%.
  expect(await phone.findByText('You know 83%')).toBeOnTheScreen();
});

test('a session row hides coverage below MIN_COVERAGE_PLAY_COUNT', async () => {
  const { launchApp } = await setUpSession({ sets: repeatTune(KESH, MIN_COVERAGE_PLAY_COUNT - 1) });

  const phone = await launchApp('/sessions');

  expect(await phone.findByText('1 tune logged')).toBeOnTheScreen();
  expect(phone.queryByText(/You know/)).toBeNull();
});

test('one tap in Learn next saves a tune as Learning', async () => {
  const { server, launchApp } = await setUpSession({ sets: EXAMPLE_SETS });
  const phone = await launchApp('/learn-next');

  await phone.pressControl('Learning: The Butterfly');

  const query = server.database
    .selectFrom('userTunes')
    .select('status')
    .where('tuneId', '=', BUTTERFLY);
  await waitFor(async () => expect(await query.execute()).toEqual([{ status: 'learning' }]));
});

test('the picker suggests the usual next tune offline, at a session that was never opened', async () => {
  const { sessionId, launchApp } = await setUpSession({
    sets: Array(3).fill([BUTTERFLY, SILVER_SPEAR]),
  });
  const phone = await launchApp('/me');
  await waitForCachedText(phone, '/repertoire');
  await phone.setNetworkState('offline');
  await phone.restartApp(`/sessions/${sessionId}`);

  await phone.pressControl('Start tonight');
  await phone.pressControl('Add tune');
  await phone.pressControl(/The Butterfly/);
  await phone.pressControl('Add tune');

  expect(await phone.findByRole('button', { name: /3 times/ })).toHaveTextContent(
    /The Silver Spear/,
  );
});

test('Learn next returns to all sessions when the user leaves the chosen one', async () => {
  const { server, user, launchApp } = await setUpSession({ sets: EXAMPLE_SETS });
  const sessionId = await createPlayedSession(server.database, {
    name: 'New Session',
    regular: user,
  });
  const phone = await launchApp('/learn-next');
  await phone.pressControl('All your sessions');
  await phone.pressControl('New Session', 'radio');
  await phone.findByText('Not enough logged yet');

  await postMutation(server, user, { type: 'leaveSession', sessionId });
  await phone.setAppState('background');
  await server.setTime('2027-01-07T22:00:00Z');
  await phone.setAppState('active');

  expect(await phone.findByText('55%')).toBeOnTheScreen();
});

test('Learn next sends a user without sessions to the Sessions tab', async () => {
  const { launchApp } = await setUpSession({ sets: [], isRegular: false });
  const phone = await launchApp('/learn-next');

  await phone.pressControl('Find a session');

  expect(await phone.findByRole('tab', { name: 'Sessions', selected: true })).toBeOnTheScreen();
});
