import { beforeEach, expect, jest, test } from '@jest/globals';
import {
  getCurrentPositionAsync,
  getLastKnownPositionAsync,
  hasServicesEnabledAsync,
  type LocationObject,
} from 'expo-location';
import { nativeLocation, POSITION_TIMEOUT_MS } from './native-location.ts';

jest.mock('expo-location');
jest.useFakeTimers();

function createFix(latitude: number, longitude: number): LocationObject {
  const unknownValues = { altitude: null, altitudeAccuracy: null, heading: null, speed: null };
  return { coords: { latitude, longitude, accuracy: 50, ...unknownValues }, timestamp: 0 };
}

beforeEach(() => {
  jest.mocked(hasServicesEnabledAsync).mockResolvedValue(true);
  jest.mocked(getLastKnownPositionAsync).mockResolvedValue(null);
  jest.mocked(getCurrentPositionAsync).mockResolvedValue(createFix(53, -9));
});

test('returns a new fix when none is cached', async () => {
  expect(await nativeLocation.getPosition()).toEqual({
    status: 'found',
    coordinates: { lat: 53, lng: -9 },
  });
});

test('prefers a recent cached fix', async () => {
  jest.mocked(getLastKnownPositionAsync).mockResolvedValue(createFix(52, -8));

  expect(await nativeLocation.getPosition()).toMatchObject({ coordinates: { lat: 52, lng: -8 } });
});

test('reports that location services are off', async () => {
  jest.mocked(hasServicesEnabledAsync).mockResolvedValue(false);

  expect(await nativeLocation.getPosition()).toEqual({ status: 'servicesOff' });
});

test('reports no fix when the system cannot compute one', async () => {
  jest.mocked(getCurrentPositionAsync).mockRejectedValue(new Error('Location is unavailable'));

  expect(await nativeLocation.getPosition()).toEqual({ status: 'noFix' });
});

test('reports no fix after the timeout', async () => {
  jest.mocked(getCurrentPositionAsync).mockReturnValue(new Promise(() => undefined));

  const position = nativeLocation.getPosition();
  await jest.advanceTimersByTimeAsync(POSITION_TIMEOUT_MS);

  expect(await position).toEqual({ status: 'noFix' });
});
