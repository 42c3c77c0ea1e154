import { describe, expect, test } from '@jest/globals';
import { fireEvent } from '@testing-library/react-native';
import { renderApp } from '../../../../../test/app/render-app.tsx';
import { startServer } from '../../../../../test/app/start-server.ts';
import { createSession } from '../../../../../test/support/factories/sessions.ts';

const SERVER_OPTIONS = { seed: 'none', now: '2027-01-08T12:00:00Z' };

async function openNewForm() {
  const server = await startServer(SERVER_OPTIONS);
  const phone = await renderApp(server, { user: await server.signInUser(), path: '/edit-session' });
  return { server, phone };
}

async function openExistingForm() {
  const server = await startServer(SERVER_OPTIONS);
  const user = await server.signInUser();
  const session = await createSession(server.database, { createdBy: user.id });
  const phone = await renderApp(server, { user, path: `/sessions/${session.id}` });
  await phone.pressControl('Edit');
  return { server, phone };
}

async function searchVenues(phone, query) {
  await phone.pressControl(/^Venue:/);
  await phone.enterText('Pub, hall or town', query);
}

async function chooseThursdaysAtTheAnchor(phone) {
  await searchVenues(phone, 'anchor');
  await phone.pressControl(/^The Anchor/);
  await phone.pressControl('Thursday', 'checkbox');
  await phone.findByText('Europe / Dublin');
}

async function chooseFrequency(phone, label) {
  await phone.pressControl(/^How often:/);
  await phone.pressControl(label, 'radio');
}

/** Saves the form, and returns every row of the sessions table. */
async function saveForm({ server, phone }) {
  await phone.pressControl(/^(Add session|Save changes)$/);
  await phone.findByText('Directions');
  return server.database.selectFrom('sessions').selectAll().execute();
}

describe('a new session', () => {
  test('an empty form shows an error at each required field', async () => {
    const { phone } = await openNewForm();

    await phone.pressControl('Add session');

    const alerts = await phone.findAllByRole('alert');
    expect(alerts.map(({ props }) => props.children)).toEqual([
      'Give the session a name.',
      'Choose a venue.',
      'Choose at least one day.',
    ]);
  });

  test('warns when the venue already has a session on that day', async () => {
    const { server, phone } = await openNewForm();
    await createSession(server.database, { venueName: 'Anchor', lat: 53.013, lng: -9.381 });

    await chooseThursdaysAtTheAnchor(phone);

    expect(await phone.findByText(/^Test Session is already on here that day/)).toBeOnTheScreen();
  });

  test('saving again after a failure creates the session as it was entered', async () => {
    const { server, phone } = await openNewForm();
    await phone.enterText('Name', 'Flutes');
    await chooseThursdaysAtTheAnchor(phone);
    await phone.setNetworkState('offline');
    await phone.pressControl('Add session');
    await phone.findByText(/^Can’t reach the server/, { includeHiddenElements: true });

    await phone.setNetworkState('online');

    expect(await saveForm({ server, phone })).toMatchObject([
      { name: 'Flutes', venueName: 'The Anchor' },
    ]);
  });
});

describe('the venue', () => {
  test('a pin dropped by hand is saved with the time zone of its position', async () => {
    const { server, phone } = await openExistingForm();
    await searchVenues(phone, 'The Barn');
    await phone.pressControl('Enter the venue by hand');

    await fireEvent(await phone.findByTestId('map'), 'mapPress', { lat: 42.36, lng: -71.06 });
    await phone.pressControl('Use this venue');
    await phone.findByText('America / New York');

    expect(await saveForm({ server, phone })).toMatchObject([
      {
        venueName: 'The Barn',
        placeId: null,
        lat: 42.36,
        lng: -71.06,
        timezone: 'America/New_York',
      },
    ]);
  });

  test('a venue entered by hand needs a pin', async () => {
    const { phone } = await openNewForm();
    await searchVenues(phone, 'The Barn');
    await phone.pressControl('Enter the venue by hand');

    await phone.pressControl('Use this venue');

    expect(await phone.findByText('Tap the map to show where the venue is.')).toBeOnTheScreen();
  });

  test('confirming the pin again repeats a time zone request that failed', async () => {
    const { phone } = await openNewForm();
    await searchVenues(phone, 'anchor');
    await phone.findByRole('button', { name: /^The Anchor/ });
    await phone.setNetworkState('offline');
    await phone.pressControl(/^The Anchor/);
    await phone.findByText('Choose a time zone.');
    await phone.setNetworkState('online');

    await phone.pressControl('Adjust the name or pin');
    await phone.pressControl('Use this venue');

    expect(await phone.findByText('Europe / Dublin')).toBeOnTheScreen();
  });

  test('the user can choose another time zone', async () => {
    const { server, phone } = await openExistingForm();

    await phone.pressControl(/^Time zone:/);
    await phone.enterText('Search for a city', 'london');
    await phone.pressControl('Europe / London', 'radio');

    expect(await saveForm({ server, phone })).toMatchObject([{ timezone: 'Europe/London' }]);
  });
});

describe('the schedule', () => {
  test('chosen weeks of the month appear on Session detail after saving', async () => {
    const { server, phone } = await openExistingForm();
    await chooseFrequency(phone, 'Chosen weeks of the month');
    await phone.pressControl('Last', 'checkbox');

    await saveForm({ server, phone });

    expect(await phone.findByText(/^Next: Thu 28 Jan/)).toBeOnTheScreen();
  });

  test('a fortnightly session continues from the chosen date', async () => {
    const { server, phone } = await openExistingForm();
    await chooseFrequency(phone, 'Every second week');
    await phone.pressControl('Thu 21 Jan', 'radio');

    await saveForm({ server, phone });

    expect(await phone.findByText(/^Next: Thu 21 Jan/)).toBeOnTheScreen();
  });

  test('"Other" needs a note', async () => {
    const { phone } = await openExistingForm();
    await chooseFrequency(phone, 'Other');

    await phone.pressControl('Save changes');

    expect(await phone.findByText('Say when the session is on.')).toBeOnTheScreen();
  });
});

describe('leaving the form', () => {
  test('Back closes an unchanged form without a question', async () => {
    const { phone } = await openExistingForm();

    await phone.pressControl('Back');

    expect(await phone.findByText('Directions')).toBeOnTheScreen();
  });

  test('"Keep editing" after the system back button keeps the typed text', async () => {
    const { phone } = await openExistingForm();
    await phone.enterText('Name', 'Flutes');

    await phone.pressAndroidBack();
    await phone.pressControl('Keep editing');

    expect(await phone.findByDisplayValue('Flutes')).toBeOnTheScreen();
  });

  test('"Discard" returns to the unchanged session', async () => {
    const { phone } = await openExistingForm();
    await phone.enterText('Name', 'Flutes');

    await phone.pressControl('Back');
    await phone.pressControl('Discard');

    expect(await phone.findByRole('heading', { name: 'Test Session' })).toBeOnTheScreen();
  });

  test('archiving returns to the archived session', async () => {
    const { phone } = await openExistingForm();

    await phone.pressControl('Archive session');
    await phone.pressControl('Archive');

    expect(await phone.findByText(/^This session is archived/)).toBeOnTheScreen();
  });
});
