import { expect, jest, test } from '@jest/globals';
import { act, fireEvent, render, screen, userEvent } from '@testing-library/react-native';
import type { PropsWithChildren } from 'react';
import { SheetHost, SheetProvider } from './sheet-host.tsx';
import { Sheet } from './sheet.tsx';

const HIDDEN_ELEMENTS = { includeHiddenElements: true };

jest.useFakeTimers();

function SheetRoot({ children }: PropsWithChildren) {
  return (
    <SheetProvider>
      <SheetHost>{children}</SheetHost>
    </SheetProvider>
  );
}

/** Sends a responder event for one finger on the title, below the velocity that dismisses. */
async function fireTouchEvent(eventName: string, previousPageY: number, currentPageY: number) {
  const timestamp = 1 + currentPageY * 100;
  const touch = { touchActive: true, previousPageY, currentPageY, currentTimeStamp: timestamp };
  const touchHistory = {
    touchBank: [touch],
    numberActiveTouches: 1,
    indexOfSingleActiveTouch: 0,
    mostRecentTimeStamp: timestamp,
  };
  await fireEvent(screen.getByText('Theme', HIDDEN_ELEMENTS), eventName, { touchHistory });
}

test('calls onClose for a press on the backdrop', async () => {
  const onClose = jest.fn();
  await render(<Sheet title="Theme" onClose={onClose} />, { wrapper: SheetRoot });

  await userEvent.press(screen.getByRole('button', { name: 'Close' }));

  expect(onClose).toHaveBeenCalledTimes(1);
});

test.each([
  { distance: 50, expectedCallCount: 0 },
  { distance: 100, expectedCallCount: 1 },
])(
  'calls onClose $expectedCallCount times for a downward drag of $distance points',
  async ({ distance, expectedCallCount }) => {
    const onClose = jest.fn();
    await render(<Sheet title="Theme" onClose={onClose} />, { wrapper: SheetRoot });

    await fireTouchEvent('responderMove', 0, distance);
    await fireTouchEvent('responderEnd', distance, distance);

    expect(onClose).toHaveBeenCalledTimes(expectedCallCount);
  },
);

test('keeps the distance of a drag when its parent renders again', async () => {
  const onClose = jest.fn();
  await render(<Sheet title="Theme" onClose={jest.fn()} />, { wrapper: SheetRoot });
  await fireTouchEvent('responderMove', 0, 50);

  await screen.rerender(<Sheet title="Theme" onClose={onClose} />);
  await fireTouchEvent('responderMove', 50, 100);
  await fireTouchEvent('responderEnd', 100, 100);

  expect(onClose).toHaveBeenCalledTimes(1);
});

test('removes a sheet that closes during a drag', async () => {
  await render(<Sheet title="Theme" onClose={jest.fn()} />, { wrapper: SheetRoot });
  await fireTouchEvent('responderMove', 0, 10);

  await screen.rerender(null);
  await fireTouchEvent('responderMove', 10, 20);
  await fireTouchEvent('responderEnd', 20, 20);
  await act(() => jest.runAllTimers());

  expect(screen.queryByText('Theme', HIDDEN_ELEMENTS)).toBeNull();
});

test('hides all but the top sheet from screen readers', async () => {
  await render(
    <>
      <Sheet title="Export" onClose={jest.fn()} />
      <Sheet title="Sign in" onClose={jest.fn()} />
    </>,
    { wrapper: SheetRoot },
  );

  expect(screen.getByRole('heading')).toHaveTextContent('Sign in');
});
