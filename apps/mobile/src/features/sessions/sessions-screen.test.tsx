import { describe, expect, test } from '@jest/globals';
import { waitForCachedText } from '../../../../../test/app/live-log-phone.ts';
import { renderApp } from '../../../../../test/app/render-app.tsx';
import { startServer } from '../../../../../test/app/start-server.ts';
import { createSession } from '../../../../../test/support/factories/sessions.ts';

const GALWAY = { lat: 53.27, lng: -9.05 };
const DUBLIN = { lat: 53.35, lng: -6.26 };

/** Opens the Sessions tab in Doolin. The database holds one session, "Test Session". */
async function openSessions({ session = {}, location = {}, isCreator = false } = {}) {
  const server = await startServer({ seed: 'none', now: '2027-01-07T20:00:00Z' });
  const user = isCreator ? await server.signInUser() : undefined;
  await createSession(server.database, { createdBy: user?.id ?? null, ...session });
  const phone = await renderApp(server, {
    user,
    path: '/sessions',
    configureAdapters: (adapters) =>
      Object.assign(adapters.location, { permissionStatus: 'granted' }, location),
  });
  return { server, phone };
}

async function chooseGalway(phone) {
  await phone.enterText('Search for a town', 'gaillimh');
  await phone.pressControl(/^Galway/);
}

async function restartOffline(phone, cachedText = 'Test Session') {
  await waitForCachedText(phone, cachedText);
  await phone.setNetworkState('offline');
  await phone.restartApp('/sessions');
}

describe('location states', () => {
  test('explains the use of location before the system asks', async () => {
    const { phone } = await openSessions({ location: { permissionStatus: 'undetermined' } });

    expect(await phone.findByText('Find sessions near you')).toBeOnTheScreen();
    expect(phone.adapters.location.permissionStatus).toBe('undetermined');
  });

  test('lists nearby sessions once the user allows location', async () => {
    const { phone } = await openSessions({ location: { permissionStatus: 'undetermined' } });

    await phone.pressControl('Use my location');

    expect(await phone.findByText('Test Session')).toBeOnTheScreen();
  });

  test('finds sessions by town when location is denied', async () => {
    const { phone } = await openSessions({
      session: GALWAY,
      location: { permissionStatus: 'blocked' },
    });

    await chooseGalway(phone);

    expect(await phone.findByText('Test Session')).toBeOnTheScreen();
  });

  test('uses a permission that was granted in the system settings', async () => {
    const { phone } = await openSessions({ location: { permissionStatus: 'blocked' } });
    await phone.pressControl('Open Settings');

    await phone.setAppState('background');
    phone.adapters.location.permissionStatus = 'granted';
    await phone.setAppState('active');

    expect(await phone.findByText('Test Session')).toBeOnTheScreen();
  });

  test.each([
    ['servicesOff', 'Location is switched off'],
    ['noFix', 'Couldn’t find your location'],
  ])('recovers from status=%s with Retry', async (status, title) => {
    const { phone } = await openSessions({
      session: GALWAY,
      location: { positionResult: { status } },
    });
    await phone.findByText(title);

    phone.adapters.location.positionResult = { status: 'found', coordinates: GALWAY };
    await phone.pressControl('Retry');

    expect(await phone.findByText('Test Session')).toBeOnTheScreen();
  });

  test('searches again when the app returns to the foreground somewhere else', async () => {
    const { phone } = await openSessions({ session: DUBLIN });
    await phone.findByText('No sessions within 25 km');

    await phone.setAppState('background');
    phone.adapters.location.positionResult = { status: 'found', coordinates: DUBLIN };
    await phone.setAppState('active');

    expect(await phone.findByText('Test Session')).toBeOnTheScreen();
  });

  test('keeps a town chosen for a trip after a restart', async () => {
    const { phone } = await openSessions({ session: GALWAY });
    await phone.pressControl('Near you');
    await chooseGalway(phone);

    await phone.restartApp('/sessions');

    expect(await phone.findByText('Near Galway')).toBeOnTheScreen();
  });
});

describe('an empty radius', () => {
  test('Widen radius finds a session 36 km away', async () => {
    const { phone } = await openSessions({ session: GALWAY });

    await phone.pressControl('Widen radius');

    expect(await phone.findByText('The Test Bar · 36 km')).toBeOnTheScreen();
  });

  test('at 50 km it names the nearest session', async () => {
    const { phone } = await openSessions({ session: DUBLIN });

    await phone.pressControl('Widen radius');

    expect(await phone.findByText('The nearest is Test Session, 211 km away.')).toBeOnTheScreen();
  });
});

describe('the map', () => {
  test('is centred on the position rounded to three decimal places', async () => {
    const positionResult = { status: 'found', coordinates: { lat: 53.016_49, lng: -9.377_51 } };
    const { phone } = await openSessions({ location: { positionResult } });

    await phone.pressControl('Map', 'tab');

    expect(await phone.findByTestId('map')).toHaveProp('center', { lat: 53.016, lng: -9.378 });
  });

  test("shows a card for each session when a shared venue's pin is pressed", async () => {
    const { server, phone } = await openSessions({
      location: { permissionStatus: 'undetermined' },
    });
    await createSession(server.database, { name: 'Friday Session', weekdays: [5] });
    await phone.pressControl('Use my location');
    await phone.pressControl('Map', 'tab');

    await phone.pressControl(/^Test Session, Friday Session, The Test Bar/);

    expect(await phone.findAllByText(/^(Test|Friday) Session$/)).toHaveLength(2);
  });
});

describe('offline after a restart', () => {
  test('lists the last nearby sessions although the phone has moved', async () => {
    const { phone } = await openSessions();
    await phone.findByText('Test Session');
    phone.adapters.location.positionResult = {
      status: 'found',
      coordinates: { lat: 53.026, lng: -9.378 },
    };

    await restartOffline(phone);

    expect(await phone.findByText('The Test Bar · 1.1 km')).toBeOnTheScreen();
  });

  test('does not show another position’s empty result as "No sessions"', async () => {
    const { phone } = await openSessions({ session: DUBLIN });
    await phone.findByText('No sessions within 25 km');
    phone.adapters.location.positionResult = { status: 'found', coordinates: DUBLIN };

    await restartOffline(phone, '"sessions":[]');

    expect(await phone.findByText(/^Can’t reach the server/)).toBeOnTheScreen();
  });

  test('opens a distant own session that was never opened, with its next date three weeks on', async () => {
    const { server, phone } = await openSessions({ session: DUBLIN, isCreator: true });
    await restartOffline(phone);
    await server.setTime('2027-01-29T12:00:00Z');

    await phone.pressControl(/^Test Session/);

    expect(await phone.findByText(/^Next: Thu 4 Feb at 21:30/)).toBeOnTheScreen();
  });
});
