import { expect, test } from '@jest/globals';
import type { MapPin } from './map-adapter.ts';
import { layOutPins } from './pin-layout.ts';

const COUNTY_POINTS_PER_DEGREE = 400;
const TOWN_POINTS_PER_DEGREE = 20_000;

function createPin(lat: number, lng: number, overrides: Partial<MapPin> = {}): MapPin {
  const label = 'Thu 21:30';
  return {
    id: `${lat},${lng}`,
    coordinates: { lat, lng },
    label,
    accessibilityLabel: label,
    ...overrides,
  };
}

function listLabelStates(pins: MapPin[], pointsPerDegree = COUNTY_POINTS_PER_DEGREE) {
  return layOutPins(pins, pointsPerDegree).map(({ hasLabel }) => hasLabel);
}

test('labels only the first of two overlapping pins', () => {
  expect(listLabelStates([createPin(53, -9), createPin(53, -9.01)])).toEqual([true, false]);
});

test('labels both pins after zooming in', () => {
  const pins = [createPin(53, -9), createPin(53, -9.01)];

  expect(listLabelStates(pins, TOWN_POINTS_PER_DEGREE)).toEqual([true, true]);
});

test('labels two pins of which one is well north of the other', () => {
  expect(listLabelStates([createPin(53, -9), createPin(53.1, -9)])).toEqual([true, true]);
});

test('prefers a highlighted pin to an earlier one', () => {
  const pins = [createPin(53, -9), createPin(53, -9.01, { isHighlighted: true })];

  expect(listLabelStates(pins)).toEqual([false, true]);
});

test('prefers the selected pin to a highlighted one', () => {
  const pins = [
    createPin(53, -9, { isHighlighted: true }),
    createPin(53, -9.01, { isSelected: true }),
  ];

  expect(listLabelStates(pins)).toEqual([false, true]);
});
