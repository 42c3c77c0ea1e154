import { expect, jest, test } from '@jest/globals';
import { render } from '@testing-library/react-native';
import type { ReactElement } from 'react';
import { Pressable, Text, TextInput, View } from 'react-native';
import { ScreenAudit } from './screen-audit.ts';

const onPress = jest.fn();

async function listViolations(element: ReactElement) {
  const audit = new ScreenAudit();
  audit.allowData('The Kesh');
  audit.recordScreen((await render(element)).container);
  return audit.listViolations();
}

test('accepts Irish strings that are joined with data, numbers and punctuation', async () => {
  const row = (
    <Pressable role="button" onPress={onPress}>
      <Text>Bainte: The Kesh · Port · G mór · 3 huaire</Text>
    </Pressable>
  );

  expect(await listViolations(row)).toEqual([]);
});

test.each([
  ['text', <Text>Retry</Text>],
  ['label', <View aria-label="Retry" />],
  ['hint', <View accessibilityHint="Retry" />],
  ['value', <Pressable role="button" aria-label="Dún" aria-valuetext="Retry" />],
  ['placeholder', <TextInput aria-label="Cuardaigh" placeholder="Retry" />],
])('reports an English %s', async (_kind, element) => {
  expect(await listViolations(element)).toEqual(['Text is neither Irish nor data: text=Retry']);
});

test.each([
  ['an English word inside an Irish string', 'Ar mo liosta: known'],
  ['a word that is only part of a name', 'The'],
  ['Irish that is not from the table', 'Cuir an fonn sa chartlann'],
])('reports %s', async (_kind, text) => {
  expect(await listViolations(<Text>{text}</Text>)).toEqual([
    `Text is neither Irish nor data: text=${text}`,
  ]);
});

test('reports a pressable without a role', async () => {
  expect(await listViolations(<Pressable aria-label="Dún" onPress={onPress} />)).toEqual([
    'Pressable has no role: label=Dún',
  ]);
});

test('reports a pressable whose only text is hidden from screen readers', async () => {
  const button = (
    <Pressable role="button" onPress={onPress}>
      <Text aria-hidden>Dún</Text>
    </Pressable>
  );

  expect(await listViolations(button)).toEqual(['Pressable has no name: role=button']);
});

test('reports a text input without a label', async () => {
  expect(await listViolations(<TextInput />)).toEqual(['TextInput has no label']);
});
