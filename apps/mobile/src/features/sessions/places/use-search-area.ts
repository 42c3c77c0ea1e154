import AsyncStorage from '@react-native-async-storage/async-storage';
import { useQuery, useQueryClient } from '@tanstack/react-query';
import { placeSchema } from '@tune-tracker/core/api/places.ts';
import { MAX_RADIUS_KM } from '@tune-tracker/core/api/sessions.ts';
import { getPlacePosition, type Position } from '@tune-tracker/core/geography/position.ts';
import { z } from 'zod';
import { useAdapters } from '../../../adapters/adapters-context.tsx';
import { TRANSIENT_QUERY_OPTIONS } from '../../../api/queries.ts';
import {
  readStoredValue,
  writeStoredValue,
  type StoredFormat,
} from '../../../storage/stored-value.ts';
import { useDeviceLocation, type DeviceLocationControls } from './use-device-location.ts';

export const RADIUS_OPTIONS_KM = [5, 10, 25, MAX_RADIUS_KM] as const;

const searchSettingsSchema = z.object({
  radiusKm: z.literal(RADIUS_OPTIONS_KM),
  /** Null to search around the phone. */
  town: placeSchema.nullable(),
});
type SearchSettings = z.infer<typeof searchSettingsSchema>;

const DEFAULT_SETTINGS: SearchSettings = { radiusKm: 25, town: null };

export const SEARCH_SETTINGS_FORMAT: StoredFormat<SearchSettings> = {
  key: 'session-search',
  version: 1,
  schema: searchSettingsSchema,
};

const QUERY_KEY = [SEARCH_SETTINGS_FORMAT.key];

export interface SearchArea extends SearchSettings {
  isLoaded: boolean;
  /** The position of `town`, or else of the phone. */
  center: Position | undefined;
  devicePosition: Position | undefined;
  location: DeviceLocationControls;
  updateSettings: (changes: Partial<SearchSettings>) => void;
}

/** The centre and radius of the session search. `town` and `radiusKm` are persisted. */
export function useSearchArea(): SearchArea {
  const { monitoring } = useAdapters();
  const queryClient = useQueryClient();
  const location = useDeviceLocation();
  const { data: storedSettings, isPending } = useQuery({
    ...TRANSIENT_QUERY_OPTIONS,
    queryKey: QUERY_KEY,
    queryFn: () => readStoredValue(AsyncStorage, SEARCH_SETTINGS_FORMAT),
    staleTime: Infinity,
  });

  const settings = storedSettings ?? DEFAULT_SETTINGS;
  const devicePosition = location.state.status === 'found' ? location.state.coordinates : undefined;
  const center = settings.town ? getPlacePosition(settings.town) : devicePosition;
  return {
    ...settings,
    isLoaded: !isPending,
    center: isPending ? undefined : center,
    devicePosition,
    location,
    updateSettings(changes) {
      const updated = { ...settings, ...changes };
      queryClient.setQueryData(QUERY_KEY, updated);
      writeStoredValue(AsyncStorage, SEARCH_SETTINGS_FORMAT, updated).catch(
        monitoring.captureError,
      );
    },
  };
}
