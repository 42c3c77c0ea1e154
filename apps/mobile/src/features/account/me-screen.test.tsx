import { describe, expect, test } from '@jest/globals';
import { waitFor } from '@testing-library/react-native';
import { getAccountEndpoint } from '@tune-tracker/core/api/accounts.ts';
import { renderApp, type Phone } from '../../../../../test/app/render-app.tsx';
import { startServer } from '../../../../../test/app/start-server.ts';
import { createNight } from '../../../../../test/support/factories/nights.ts';
import { createSession } from '../../../../../test/support/factories/sessions.ts';
import { createTune } from '../../../../../test/support/factories/tunes.ts';
import { addUserTune } from '../../../../../test/support/factories/user-tunes.ts';
import { DARK_COLORS } from '../../theme/tokens.ts';

async function openMeAsGuest(languageTag?: string) {
  return renderApp(await startServer({ seed: 'none' }), { path: '/me', languageTag });
}

async function openMe() {
  const server = await startServer({ seed: 'none' });
  const user = await server.signInUser({ displayName: 'Aoife' });
  return { server, user, phone: await renderApp(server, { user, path: '/me' }) };
}

async function chooseOption(phone: Phone, rowLabel: string, optionLabel: string) {
  await phone.pressControl(rowLabel);
  await phone.pressControl(optionLabel, 'radio');
}

describe('display name', () => {
  async function submitName(phone: Phone, displayName: string) {
    await phone.pressControl('Edit display name');
    await phone.enterText('Display name', displayName);
    await phone.pressControl('Save');
  }

  test('a new name is saved to the account', async () => {
    const { server, user, phone } = await openMe();

    await submitName(phone, 'Aoife Ní Bhriain');

    expect(await phone.findByText('Aoife Ní Bhriain')).toBeOnTheScreen();
    expect(await server.callEndpoint(getAccountEndpoint, {}, user)).toMatchObject({
      displayName: 'Aoife Ní Bhriain',
    });
  });

  test('a name that could not be saved stays in the field', async () => {
    const { phone } = await openMe();
    await phone.setNetworkState('offline');

    await submitName(phone, 'Aoife Ní Bhriain');

    expect(await phone.findByRole('alert')).toBeOnTheScreen();
    expect(phone.getByLabelText('Display name')).toHaveDisplayValue('Aoife Ní Bhriain');
  });
});

describe('language', () => {
  test("a fresh install follows the phone's language", async () => {
    const phone = await openMeAsGuest('ga-IE');

    expect(await phone.findByRole('heading', { name: 'Mise' })).toBeOnTheScreen();
  });

  test("a guest's choice is kept across a restart", async () => {
    const phone = await openMeAsGuest();
    await chooseOption(phone, 'Language', 'Irish');

    await phone.restartApp('/me');

    expect(await phone.findByRole('heading', { name: 'Mise' })).toBeOnTheScreen();
  });
});

describe('theme', () => {
  test("the choice also applies to the system's pickers and the window", async () => {
    const phone = await openMeAsGuest();

    await chooseOption(phone, 'Theme', 'Dark');

    expect(phone.adapters.systemTheme).toMatchObject({
      colorScheme: 'dark',
      backgroundColor: DARK_COLORS.background,
    });
  });

  test('the dark theme is kept across a restart', async () => {
    const phone = await openMeAsGuest();
    await chooseOption(phone, 'Theme', 'Dark');

    await phone.restartApp('/me');

    expect(await phone.findByText('Keep your tunes')).toHaveStyle({ color: DARK_COLORS.text });
  });
});

describe('export', () => {
  test.each([
    ['Tune list as a spreadsheet', 'my-tunes.csv', 'The Kesh,Jig,G major,Known'],
    ['Tune list as notation', 'my-tunes.abc', 'T:The Kesh'],
    ['Logged tunes as a spreadsheet', 'logged-tunes.csv', ',1,The Kesh,Jig'],
  ])('"%s" shares %s', async (actionLabel, fileName, expectedText) => {
    const {
      server: { database },
      user,
      phone,
    } = await openMe();
    const settings = [{ key: 'Gmajor', meter: '6/8', abc: 'GAG GAB|ABA ABd|' }];
    const { id: tuneId } = await createTune(database, { name: 'The Kesh', type: 'jig', settings });
    const { id: sessionId } = await createSession(database);
    await addUserTune(database, { userId: user.id, tuneId });
    await createNight(database, { sessionId, openedBy: user.id, sets: [[tuneId]] });

    await phone.pressControl('Export');
    await phone.pressControl(actionLabel);

    await waitFor(() =>
      expect(phone.adapters.fileSharing.sharedFiles).toMatchObject([
        { fileName, content: expect.stringContaining(expectedText) },
      ]),
    );
  });

  test('an empty list is reported and not shared', async () => {
    const { phone } = await openMe();

    await phone.pressControl('Export');
    await phone.pressControl('Tune list as a spreadsheet');

    expect(await phone.findByText('There is nothing to export yet')).toBeOnTheScreen();
    expect(phone.adapters.fileSharing.sharedFiles).toEqual([]);
  });
});
