import type { SessionCoverage } from '@tune-tracker/core/api/insights.ts';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { RADIUS, SCREEN_MARGIN, SPACING } from '../../../theme/tokens.ts';
import { SessionCard } from './session-card.tsx';
import type { VenueListings } from './session-groups.ts';

const CARD_GAP = SPACING.sm;

interface VenueCardsProps {
  venue: VenueListings;
  coverageBySession: ReadonlyMap<string, SessionCoverage>;
  onHeightChange: (height: number) => void;
}

/** The selected pin's sessions, side by side along the bottom of the map. */
export function VenueCards({
  venue,
  coverageBySession,
  onHeightChange,
}: VenueCardsProps): ReactElement {
  // Narrower cards leave the edge of the next one in view.
  const rightMargin = venue.length > 1 ? SPACING.xxl : SCREEN_MARGIN;
  const cardWidth = useWindowDimensions().width - SCREEN_MARGIN - rightMargin;
  return (
    <ScrollView
      horizontal
      snapToInterval={cardWidth + CARD_GAP}
      decelerationRate="fast"
      alwaysBounceHorizontal={false}
      showsHorizontalScrollIndicator={false}
      onLayout={({ nativeEvent }) => onHeightChange(nativeEvent.layout.height)}
      style={styles.cards}
      contentContainerStyle={styles.content}
    >
      {venue.map((listing) => (
        <View key={listing.session.id} style={[styles.card, { width: cardWidth }]}>
          <SessionCard listing={listing} coverage={coverageBySession.get(listing.session.id)} />
        </View>
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  cards: { position: 'absolute', right: 0, bottom: 0, left: 0 },
  content: {
    alignItems: 'flex-end',
    gap: CARD_GAP,
    paddingHorizontal: SCREEN_MARGIN,
    paddingVertical: SPACING.md,
  },
  card: { borderRadius: RADIUS.card, boxShadow: '0 2px 10px #00000026' },
});
