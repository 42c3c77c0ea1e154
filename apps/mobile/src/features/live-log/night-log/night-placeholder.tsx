import type { ReactElement } from 'react';
import { ErrorState } from '../../../components/error-state.tsx';
import { StackHeader } from '../../../components/screen-headers.tsx';
import { ScrollContent } from '../../../components/scroll-content.tsx';
import { Skeleton, SkeletonBlock } from '../../../components/skeleton.tsx';

const SET_CARD_HEIGHT = 204;

interface NightPlaceholderProps {
  error: Error | null;
  onRetry: () => unknown;
}

/** The loading and error states of a screen whose night the phone does not have. */
export function NightPlaceholder({ error, onRetry }: NightPlaceholderProps): ReactElement {
  return (
    <>
      <StackHeader />
      <ScrollContent>
        {error === null ? (
          <Skeleton>
            <SkeletonBlock height={28} width="70%" />
            <SkeletonBlock height={SET_CARD_HEIGHT} />
            <SkeletonBlock height={SET_CARD_HEIGHT} />
          </Skeleton>
        ) : (
          <ErrorState error={error} onRetry={onRetry} />
        )}
      </ScrollContent>
    </>
  );
}
