import type { OwnSession } from '@tune-tracker/core/api/sessions.ts';
import { useMemo } from 'react';
import { useOwnSessionsQuery } from '../sessions/session-queries.ts';

/** The sessions where the user is a regular, without the archived ones. Undefined until loaded. */
export function useActiveSessions(): OwnSession[] | undefined {
  const sessions = useOwnSessionsQuery().data?.sessions;
  return useMemo(
    () => sessions?.filter(({ isRegular, archived }) => isRegular && !archived),
    [sessions],
  );
}
