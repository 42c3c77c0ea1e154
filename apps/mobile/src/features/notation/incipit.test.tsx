import { afterEach, beforeEach, expect, jest, test } from '@jest/globals';
import { act, render, screen } from '@testing-library/react-native';
import { createFakeAdapters } from '../../../../../test/app/fakes/fake-adapters.ts';
import { AdaptersProvider } from '../../adapters/adapters-context.tsx';
import { Incipit } from './incipit.tsx';

const adapters = createFakeAdapters();

beforeEach(() => {
  jest.useFakeTimers();
});
afterEach(() => {
  jest.useRealTimers();
});

/** The cache outlives a test, so each test passes its own `abc`. */
function buildRow(abc: string) {
  return (
    <AdaptersProvider adapters={adapters}>
      <Incipit source={{ abc, key: 'Gmajor', meter: '6/8' }} />
    </AdaptersProvider>
  );
}

const finishEngraving = () => act(() => jest.advanceTimersByTimeAsync(100));
const countPaths = () => screen.container.queryAll(({ type }) => type === 'RNSVGPath').length;

test('is drawn after its row has appeared', async () => {
  await render(buildRow('GAB GAB|'));
  const initialPathCount = countPaths();

  await finishEngraving();

  expect([initialPathCount, countPaths()]).toEqual([0, 4]);
});

test('is drawn at once the second time', async () => {
  const { unmount } = await render(buildRow('ABc ABc|'));
  await finishEngraving();
  await unmount();

  await render(buildRow('ABc ABc|'));

  expect(countPaths()).toBe(4);
});

test('does not show the previous tune in a recycled row', async () => {
  const { rerender } = await render(buildRow('Bcd Bcd|'));
  await finishEngraving();

  await rerender(buildRow('cde cde|'));

  expect(countPaths()).toBe(0);
});

test('shows ABC that cannot be drawn as text', async () => {
  await render(buildRow('G999'));

  await finishEngraving();

  expect(screen.getByText('G999', { includeHiddenElements: true })).toBeOnTheScreen();
});
