import type { Position } from '@tune-tracker/core/geography/position.ts';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAdapters } from '../../../adapters/adapters-context.tsx';
import type { MapPin } from '../../../adapters/map/map-adapter.ts';
import { StaleDataNotice } from '../../../components/stale-data-notice.tsx';
import { useLocalization } from '../../../i18n/localization-context.tsx';
import type { Localization } from '../../../i18n/localization.ts';
import { SCREEN_MARGIN, SPACING } from '../../../theme/tokens.ts';
import { formatSchedule } from '../schedule-phrase.ts';
import { formatShortTiming } from '../session-labels.ts';
import { groupByVenue, type SessionListing, type VenueListings } from './session-groups.ts';
import { useListingCoverage } from './use-listing-coverage.ts';
import { VenueCards } from './venue-cards.tsx';

const PIN_LABEL_MAX_LENGTH = 16;

function truncateLabel(label: string): string {
  const characters = Array.from(label);
  if (characters.length <= PIN_LABEL_MAX_LENGTH) return label;
  const prefix = characters.slice(0, PIN_LABEL_MAX_LENGTH - 1).join('');
  return `${prefix.trimEnd()}…`;
}

/** A venue has one pin, which shows its soonest session. */
function buildPin(localization: Localization, venue: VenueListings, isSelected: boolean): MapPin {
  const [{ session, timing }] = venue;
  const timeLabel = timing
    ? formatShortTiming(localization, timing)
    : formatSchedule(localization.formatMessage, session);
  const names = venue.map((listing) => listing.session.name);
  return {
    id: session.id,
    coordinates: { lat: session.lat, lng: session.lng },
    label: timing ? timeLabel : truncateLabel(session.venueName),
    accessibilityLabel: [...names, session.venueName, timeLabel].join(', '),
    count: venue.length,
    isHighlighted: timing?.isInProgress,
    isSelected,
  };
}

interface SessionMapProps {
  listings: SessionListing[];
  center: Position;
  radiusKm: number;
  devicePosition: Position | undefined;
  isRefetchError: boolean;
}

export function SessionMap(props: SessionMapProps): ReactElement {
  const { listings, center, radiusKm, devicePosition, isRefetchError } = props;
  const { MapView } = useAdapters().map;
  const localization = useLocalization();
  const [selectedSessionId, setSelectedSessionId] = useState<string | null>(null);
  const [cardsHeight, setCardsHeight] = useState(0);
  const coverageBySession = useListingCoverage(listings);

  const venues = groupByVenue(listings);
  const selectedVenue = venues.find((venue) =>
    venue.some(({ session }) => session.id === selectedSessionId),
  );

  return (
    <View style={styles.container}>
      <MapView
        center={center}
        radiusKm={radiusKm}
        accessibilityLabel={localization.formatMessage('sessions.mapLabel')}
        pins={venues.map((venue) => buildPin(localization, venue, venue === selectedVenue))}
        userCoordinates={devicePosition}
        bottomInset={selectedVenue ? cardsHeight : 0}
        onPinPress={setSelectedSessionId}
        onMapPress={() => setSelectedSessionId(null)}
        style={StyleSheet.absoluteFill}
      />
      <StaleDataNotice isRefetchError={isRefetchError} style={styles.notice} />
      {selectedVenue && (
        <VenueCards
          key={selectedSessionId}
          venue={selectedVenue}
          coverageBySession={coverageBySession}
          onHeightChange={setCardsHeight}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, marginTop: SPACING.sm },
  notice: { margin: SCREEN_MARGIN },
});
