import { useMutation } from '@tanstack/react-query';
import { proposeTimeZoneEndpoint } from '@tune-tracker/core/api/places.ts';
import type { Venue } from '@tune-tracker/core/api/sessions.ts';
import { computeDistanceKm, type Position } from '@tune-tracker/core/geography/position.ts';
import { useWatch } from 'react-hook-form';
import { useApiClient } from '../../api/api-context.tsx';
import type { SessionFormState } from './session-form-state.ts';

const VENUE_FIELD_NAMES = ['venueName', 'lat', 'lng', 'address', 'placeId'] as const;

/** A smaller move is a correction of the pin, and keeps the time zone. */
const RELOCATION_DISTANCE_KM = 1;

/** The form's venue, or null until one is chosen. */
export function useVenue({ control }: SessionFormState): Venue | null {
  const [venueName, lat, lng, address = null, placeId = null] = useWatch({
    control,
    name: VENUE_FIELD_NAMES,
  });
  return venueName === '' ? null : { venueName, lat, lng, address, placeId };
}

/** Returns the function that sets the form's venue and proposes its time zone. */
export function useSetVenue(form: SessionFormState): (venue: Venue) => void {
  const apiClient = useApiClient();
  const previousVenue = useVenue(form);
  const { mutate: proposeTimeZone } = useMutation({
    mutationFn: ({ lat, lng }: Position) =>
      apiClient.sendRequest(proposeTimeZoneEndpoint, { query: { lat, lng } }),
  });

  /** After a failed request the field stays empty, and its error asks the user to choose. */
  function applyProposal(proposal: { timezone: string } | undefined): void {
    const hasUserChosen = form.getValues('timezone') !== '';
    if (!hasUserChosen) {
      form.setValue('timezone', proposal?.timezone ?? '', { shouldValidate: true });
    }
  }

  return (venue) => {
    for (const name of VENUE_FIELD_NAMES) {
      form.setValue(name, venue[name], { shouldDirty: true, shouldValidate: true });
    }
    const isCorrection =
      previousVenue !== null && computeDistanceKm(previousVenue, venue) < RELOCATION_DISTANCE_KM;
    if (isCorrection && form.getValues('timezone') !== '') return;
    form.setValue('timezone', '');
    form.clearErrors('timezone');
    proposeTimeZone(venue, { onSettled: applyProposal });
  };
}
