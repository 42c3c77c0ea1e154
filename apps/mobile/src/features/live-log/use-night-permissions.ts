import { getEditDeadline, isNightOpen } from '@tune-tracker/core/live-log/night-rules.ts';
import { useMemo } from 'react';
import { useApiClient } from '../../api/api-context.tsx';
import { useNow } from '../../hooks/use-now.ts';
import type { NightView } from './queue/night-view.ts';

export interface NightPermissions {
  /** Null for a guest. */
  userId: string | null;
  isOpen: boolean;
  isOpener: boolean;
  /** Whether the user can add sets and tunes, and change their own. */
  canEdit: boolean;
  /** Whether the user can name their own unknown tunes. */
  canName: boolean;
}

/** Which controls to offer. The server decides again for each mutation. */
export function useNightPermissions({ night, rejectedStart }: NightView): NightPermissions {
  const { userId } = useApiClient();
  const now = useNow();
  const isOpen = isNightOpen(night, now);
  const isOpener = night.openedBy?.id === userId;
  const canName = userId !== null && rejectedStart === undefined && now <= getEditDeadline(night);
  return useMemo(
    () => ({ userId, isOpen, isOpener, canName, canEdit: canName && (isOpen || isOpener) }),
    [userId, isOpen, isOpener, canName],
  );
}
