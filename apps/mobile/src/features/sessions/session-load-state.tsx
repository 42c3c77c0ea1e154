import type { ReactElement } from 'react';
import { ErrorState } from '../../components/error-state.tsx';
import { ScrollContent } from '../../components/scroll-content.tsx';
import { Skeleton, SkeletonBlock } from '../../components/skeleton.tsx';
import { TOUCH_TARGET } from '../../theme/tokens.ts';

interface SessionLoadStateProps {
  error: Error | null;
  onRetry: () => unknown;
}

function SessionSkeleton(): ReactElement {
  return (
    <Skeleton>
      <SkeletonBlock height={34} width="75%" />
      <SkeletonBlock height={24} width="55%" />
      <SkeletonBlock height={24} width="65%" />
      <SkeletonBlock height={24} width="45%" />
      <SkeletonBlock height={TOUCH_TARGET.regular} />
      <SkeletonBlock height={96} />
      <SkeletonBlock height={TOUCH_TARGET.minimum} />
    </Skeleton>
  );
}

/** The body of a screen whose session is loading, missing or failed to load. */
export function SessionLoadState({ error, onRetry }: SessionLoadStateProps): ReactElement {
  return (
    <ScrollContent>
      {error ? <ErrorState error={error} onRetry={onRetry} /> : <SessionSkeleton />}
    </ScrollContent>
  );
}
