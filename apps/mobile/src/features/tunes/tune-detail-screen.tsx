import type { ReactElement } from 'react';
import { ErrorState } from '../../components/error-state.tsx';
import { StackHeader } from '../../components/screen-headers.tsx';
import { Screen } from '../../components/screen.tsx';
import { ScrollContent } from '../../components/scroll-content.tsx';
import { Skeleton, SkeletonBlock } from '../../components/skeleton.tsx';
import type { ScreenProps } from '../../navigation/routes.ts';
import { TuneDetail } from './detail/tune-detail.tsx';
import { useTune } from './use-tune.ts';

function DetailSkeleton(): ReactElement {
  return (
    <Skeleton>
      <SkeletonBlock height={32} width="58%" />
      <SkeletonBlock height={15} width="76%" />
      <SkeletonBlock height={46} />
      <SkeletonBlock height={340} />
      <SkeletonBlock height={108} />
    </Skeleton>
  );
}

export function TuneDetailScreen({ route }: ScreenProps<'TuneDetail'>): ReactElement {
  const { tuneId, settingId } = route.params;
  const { tune, error, refetch } = useTune(tuneId);

  if (tune === undefined) {
    return (
      <Screen>
        <StackHeader />
        <ScrollContent>
          {error ? <ErrorState error={error} onRetry={refetch} /> : <DetailSkeleton />}
        </ScrollContent>
      </Screen>
    );
  }
  return (
    <Screen>
      <TuneDetail
        // A link to another tune or setting changes this screen's parameters, and must reset its state.
        key={`${tuneId}:${settingId ?? ''}`}
        tune={tune}
        initialSettingId={settingId}
        isRefetchError={error !== null}
        onRefresh={refetch}
      />
    </Screen>
  );
}
