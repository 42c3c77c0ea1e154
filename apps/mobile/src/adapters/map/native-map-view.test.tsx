import { beforeEach, expect, jest, test } from '@jest/globals';
import { fireEvent, render, screen } from '@testing-library/react-native';
import type { MapViewProps } from './map-adapter.ts';
import { getMapRegion } from './map-region.ts';
import { NativeMapView } from './native-map-view.tsx';

const mockAnimateToRegion = jest.fn();

jest.mock('react-native-maps', () => {
  const { useImperativeHandle } = require('react');
  const { View } = require('react-native');
  function MapView({ ref, ...props }) {
    useImperativeHandle(ref, () => ({ animateToRegion: mockAnimateToRegion }));
    return <View {...props} />;
  }
  return { __esModule: true, default: MapView, Marker: View };
});

const CENTER = { lat: 53, lng: -9 };
const PIN = { id: 'anchor', coordinates: CENTER, label: 'Thu 21:30', accessibilityLabel: 'Anchor' };
const NATIVE_EVENT = { coordinate: { latitude: 52, longitude: -8 } };

function createMap(props: Partial<MapViewProps> = {}) {
  return <NativeMapView center={CENTER} radiusKm={25} accessibilityLabel="Map" {...props} />;
}

async function renderReadyMap(props?: Partial<MapViewProps>) {
  await render(createMap(props));
  await fireEvent(screen.getByLabelText('Map'), 'mapReady');
  mockAnimateToRegion.mockClear();
}

beforeEach(() => void mockAnimateToRegion.mockClear());

test('moves the camera when the radius changes', async () => {
  await renderReadyMap();

  await screen.rerender(createMap({ radiusKm: 50 }));

  expect(mockAnimateToRegion).toHaveBeenCalledWith(getMapRegion(CENTER, 50), expect.any(Number));
});

test('keeps the camera where the user left it when the centre is equal in value', async () => {
  await renderReadyMap();

  await screen.rerender(createMap({ center: { ...CENTER }, pins: [PIN] }));

  expect(mockAnimateToRegion).not.toHaveBeenCalled();
});

test('delays a camera move until the map is ready', async () => {
  await render(createMap());
  await screen.rerender(createMap({ radiusKm: 50 }));
  expect(mockAnimateToRegion).not.toHaveBeenCalled();

  await fireEvent(screen.getByLabelText('Map'), 'mapReady');

  expect(mockAnimateToRegion).toHaveBeenCalledWith(getMapRegion(CENTER, 50), expect.any(Number));
});

test('reports the id of a pressed pin', async () => {
  const onPinPress = jest.fn();
  await renderReadyMap({ pins: [PIN], onPinPress });

  await fireEvent.press(screen.getByRole('button', { name: 'Anchor' }));

  expect(onPinPress).toHaveBeenCalledWith('anchor');
});

test.each([
  { count: 1, expected: 'Thu 21:30' },
  { count: 3, expected: '3Thu 21:30' },
])('shows "$expected" on a pin with count=$count', async ({ count, expected }) => {
  await renderReadyMap({ pins: [{ ...PIN, count }] });

  expect(screen.getByRole('button', { name: 'Anchor' })).toHaveTextContent(expected);
});

test('reports the coordinates of a press on the map', async () => {
  const onMapPress = jest.fn();
  await renderReadyMap({ onMapPress });

  await fireEvent(screen.getByLabelText('Map'), 'press', { nativeEvent: NATIVE_EVENT });

  expect(onMapPress).toHaveBeenCalledWith({ lat: 52, lng: -8 });
});

test('ignores the map press that Android sends with a pin press', async () => {
  const onMapPress = jest.fn();
  await renderReadyMap({ onMapPress });

  const nativeEvent = { ...NATIVE_EVENT, action: 'marker-press' };
  await fireEvent(screen.getByLabelText('Map'), 'press', { nativeEvent });

  expect(onMapPress).not.toHaveBeenCalled();
});

test('reports where the draggable pin is dropped', async () => {
  const onDragEnd = jest.fn();
  await renderReadyMap({
    draggablePin: { coordinates: CENTER, accessibilityLabel: 'Venue', onDragEnd },
  });

  await fireEvent(screen.getByLabelText('Venue'), 'dragEnd', { nativeEvent: NATIVE_EVENT });

  expect(onDragEnd).toHaveBeenCalledWith({ lat: 52, lng: -8 });
});
