import { render, screen } from '@testing-library/react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { registerCleanup } from './cleanup.ts';

/** Testing Library sends events only to its latest root, so all phones share one. */
const screenContents: (ReactElement | null)[] = [];

function createRootElement() {
  return (
    <View>
      {screenContents.map((content, index) => (
        <View key={index} testID={`phone-${index}`}>
          {content}
        </View>
      ))}
    </View>
  );
}

async function renderRoot() {
  // Responses and socket messages update the app at any moment, so act() cannot enclose them.
  Object.assign(globalThis, { IS_REACT_ACT_ENVIRONMENT: false });
  registerCleanup(() => {
    Object.assign(globalThis, { IS_REACT_ACT_ENVIRONMENT: true });
    screenContents.length = 0;
  });
  await render(createRootElement());
}

/** Adds an empty screen. `element` stays the same when `setContent` replaces what is on it. */
export async function addPhoneScreen() {
  const index = screenContents.length;
  if (index === 0) await renderRoot();

  async function setContent(content: ReactElement | null) {
    screenContents[index] = content;
    await screen.rerender(createRootElement());
  }

  await setContent(null);
  return { element: screen.getByTestId(`phone-${index}`), setContent };
}
