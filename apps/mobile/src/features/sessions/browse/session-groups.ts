import type { Session } from '@tune-tracker/core/api/sessions.ts';
import { computeDistanceKm, type Position } from '@tune-tracker/core/geography/position.ts';
import { isSameVenue } from '../same-venue.ts';
import { getSessionTiming, type SessionTiming } from '../session-timing.ts';

export interface SessionListing {
  session: Session;
  timing: SessionTiming | null;
  /** Null while there is no position to measure from. */
  distanceKm: number | null;
}

/** The sessions of one venue. */
export type VenueListings = [SessionListing, ...SessionListing[]];

const TIME_GROUP_NAMES = ['inProgress', 'tonight', 'thisWeek', 'later'] as const;
type TimeGroupName = (typeof TIME_GROUP_NAMES)[number];

export interface SessionGroup {
  name: TimeGroupName | 'own' | 'ownElsewhere';
  listings: SessionListing[];
}

function getStartMs({ timing }: SessionListing): number {
  return timing === null ? Number.MAX_SAFE_INTEGER : Date.parse(timing.startsAt);
}

function compareListings(first: SessionListing, second: SessionListing): number {
  return (
    getStartMs(first) - getStartMs(second) ||
    Number(first.session.archived) - Number(second.session.archived) ||
    (first.distanceKm ?? 0) - (second.distanceKm ?? 0)
  );
}

/** Soonest first, then nearest. Sessions without a date follow, and archived ones come last. */
export function buildListings(
  sessions: readonly Session[],
  center: Position | undefined,
  now: Date,
): SessionListing[] {
  return sessions
    .map((session) => ({
      session,
      timing: getSessionTiming(session, now),
      distanceKm: center === undefined ? null : computeDistanceKm(center, session),
    }))
    .sort(compareListings);
}

function getTimeGroupName({ timing }: SessionListing): TimeGroupName {
  if (timing?.isInProgress) return 'inProgress';
  if (timing?.isTonight) return 'tonight';
  return timing?.isWithinWeek ? 'thisWeek' : 'later';
}

/** Groups `listings` by time, followed by those of `ownListings` that are not among them. */
export function groupListings(
  listings: SessionListing[],
  ownListings: SessionListing[],
): SessionGroup[] {
  const listedIds = new Set(listings.map(({ session }) => session.id));
  const groups: SessionGroup[] = TIME_GROUP_NAMES.map((name) => ({
    name,
    listings: listings.filter((listing) => getTimeGroupName(listing) === name),
  }));
  groups.push({
    name: listings.length === 0 ? 'own' : 'ownElsewhere',
    listings: ownListings.filter(({ session }) => !listedIds.has(session.id)),
  });
  return groups.filter((group) => group.listings.length > 0);
}

/** Keeps the order of `listings` within each venue. */
export function groupByVenue(listings: SessionListing[]): VenueListings[] {
  const venues: VenueListings[] = [];
  for (const listing of listings) {
    const venue = venues.find(([first]) => isSameVenue(first.session, listing.session));
    if (venue === undefined) venues.push([listing]);
    else venue.push(listing);
  }
  return venues;
}
