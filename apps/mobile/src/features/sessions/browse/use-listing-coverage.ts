import type { SessionCoverage } from '@tune-tracker/core/api/insights.ts';
import { useCoverageBySession } from '../../insights/use-coverage-by-session.ts';
import { useOwnSessionsQuery } from '../session-queries.ts';
import type { SessionListing } from './session-groups.ts';

/** The user's own sessions have a separate request, so its cached response applies in any area. */
export function useListingCoverage(
  listings: SessionListing[],
): ReadonlyMap<string, SessionCoverage> {
  const ownIds = useOwnSessionsQuery().data?.sessions.map(({ id }) => id) ?? [];
  const otherIds = listings.map(({ session }) => session.id).filter((id) => !ownIds.includes(id));
  return new Map([...useCoverageBySession(ownIds), ...useCoverageBySession(otherIds)]);
}
