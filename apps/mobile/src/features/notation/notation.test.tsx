import { describe, expect, test } from '@jest/globals';
import { fireEvent, waitFor } from '@testing-library/react-native';
import { renderApp } from '../../../../../test/app/render-app.tsx';
import { startServer } from '../../../../../test/app/start-server.ts';
import { createTune } from '../../../../../test/support/factories/tunes.ts';

const TWO_SETTINGS = [{ key: 'Dmajor' }, { key: 'Edorian' }];

async function openTune(settings: object[] = TWO_SETTINGS) {
  const server = await startServer({ seed: 'none' });
  const tune = await createTune(server.database, { settings });
  return renderApp(server, { path: `/tunes/${tune.id}` });
}

async function startPlayback(phone: Awaited<ReturnType<typeof openTune>>) {
  const { clips } = phone.adapters.audioOutput;
  await phone.pressControl('Play');
  await waitFor(() => expect(clips.at(-1)?.state).toBe('playing'));
  return clips.at(-1)!;
}

describe('settings carousel', () => {
  test('mounts only the setting that the user has paged to', async () => {
    const phone = await openTune();

    await phone.pressControl('Next setting');

    expect(phone.getByLabelText(/^Notation,/)).toHaveAccessibleName('Notation, E dorian');
  });

  test('pages on a swipe', async () => {
    const phone = await openTune();

    await fireEvent.scroll(await phone.findByTestId('setting-pager'), {
      nativeEvent: { contentOffset: { x: 700, y: 0 } },
    });

    expect(phone.getByText('Setting 2 of 2')).toBeOnTheScreen();
  });

  test('transposes the notation', async () => {
    const phone = await openTune();

    await phone.pressControl('Key D');
    await phone.pressControl('E♭, +1', 'radio');

    expect(await phone.findByLabelText('Notation, E♭ major')).toBeOnTheScreen();
  });

  test('shows ABC that cannot be drawn as text', async () => {
    const phone = await openTune([{ abc: 'DFA999' }]);

    expect(await phone.findByText('DFA999')).toBeOnTheScreen();
  });

  test('shows a notice when a setting is too large to draw', async () => {
    const phone = await openTune([{ abc: 'DFAF dFAF|\n'.repeat(300) }]);

    expect(await phone.findByText(/^This setting is too big to draw/)).toBeOnTheScreen();
  });
});

describe('playback', () => {
  test('highlights the bar that is playing', async () => {
    const phone = await openTune();
    const clip = await startPlayback(phone);

    clip.positionSeconds = 3;

    expect(await phone.findByTestId('current-bar-2')).toBeOnTheScreen();
  });

  test('plays twice as long at 50% speed', async () => {
    const phone = await openTune();
    const fullSpeedClip = await startPlayback(phone);

    await phone.pressControl('100% speed');
    await phone.pressControl('50%, 50 bpm', 'radio');

    const halfSpeedClip = phone.adapters.audioOutput.clips.at(-1)!;
    expect(halfSpeedClip.wavBytes.length / fullSpeedClip.wavBytes.length).toBeCloseTo(2);
  });

  test('loops on request', async () => {
    const phone = await openTune();
    const clip = await startPlayback(phone);

    await phone.pressControl('Loop');

    expect(clip.isLooping).toBe(true);
  });

  test.each(['Next setting', 'Full-screen notation', 'Back'])(
    'stops on "%s"',
    async (buttonName) => {
      const phone = await openTune();
      const clip = await startPlayback(phone);

      await phone.pressControl(buttonName);

      await waitFor(() => expect(clip.state).toBe('released'));
    },
  );

  test('shows a toast when a setting has no notes to play', async () => {
    const phone = await openTune([{ abc: 'z8|z8|' }]);

    await phone.pressControl('Play');

    expect(await phone.findByText('This setting can’t be played')).toBeOnTheScreen();
  });
});

describe('full-screen notation', () => {
  test('opens the displayed setting in its transposed key', async () => {
    const phone = await openTune();
    await phone.pressControl('Next setting');
    await phone.pressControl('Key E');
    await phone.pressControl('A, +5', 'radio');

    await phone.pressControl('Full-screen notation');

    expect(await phone.findByText('Reel · A dorian')).toBeOnTheScreen();
  });

  test('keeps its size when it is opened again', async () => {
    const phone = await openTune();
    await phone.pressControl('Full-screen notation');
    await phone.pressControl('Larger notation');
    await phone.pressControl('Larger notation');
    await phone.pressControl('Back');

    await phone.pressControl('Full-screen notation');

    expect(await phone.findByRole('button', { name: 'Larger notation' })).toBeDisabled();
  });
});
