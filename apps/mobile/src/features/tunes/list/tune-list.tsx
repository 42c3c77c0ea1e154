import { useScrollToTop } from '@react-navigation/native';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useQueryClient } from '@tanstack/react-query';
import type { UserTune } from '@tune-tracker/core/api/user-tunes.ts';
import { useRef, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Divider } from '../../../components/divider.tsx';
import { ErrorState } from '../../../components/error-state.tsx';
import { ScrollContent } from '../../../components/scroll-content.tsx';
import { Skeleton, SkeletonBlock } from '../../../components/skeleton.tsx';
import { useRefreshControl } from '../../../components/use-refresh-control.tsx';
import { SCREEN_MARGIN, SPACING } from '../../../theme/tokens.ts';
import { invalidatePlayStatistics } from '../../insights/invalidate-play-statistics.ts';
import { LearnNextEntry } from '../../insights/learn-next-entry.tsx';
import { useUserTunes } from '../../user-tunes/user-tunes-provider.tsx';
import { OfflineNotice } from '../offline-notice.tsx';
import { TuneRow } from '../tune-row.tsx';
import { EmptyList, EmptyView } from './empty-states.tsx';
import { SortAndFilterChips } from './sort-and-filter-chips.tsx';
import { StatusTabs } from './status-tabs.tsx';
import type { ListViewState } from './use-list-view.ts';
import type { TuneSelection } from './use-tune-selection.ts';

const SKELETON_NAME_WIDTHS = ['52%', '36%', '64%', '44%'] as const;

function ListSkeleton(): ReactElement {
  return (
    <Skeleton>
      <SkeletonBlock height={46} />
      <SkeletonBlock height={34} width="75%" />
      {SKELETON_NAME_WIDTHS.map((width) => (
        <View key={width} style={styles.skeletonRow}>
          <SkeletonBlock height={18} width={width} />
          <SkeletonBlock height={12} width="28%" />
          <SkeletonBlock height={36} width="72%" />
        </View>
      ))}
    </Skeleton>
  );
}

interface TuneListProps {
  listView: ListViewState;
  selection: TuneSelection;
  onSearch: () => void;
}

export function TuneList({ listView, selection, onSearch }: TuneListProps): ReactElement {
  const queryClient = useQueryClient();
  const { isLoaded, error, refetch } = useUserTunes();
  const refreshControl = useRefreshControl(() =>
    Promise.all([refetch(), invalidatePlayStatistics(queryClient)]),
  );
  const listRef = useRef<FlashListRef<UserTune>>(null);
  useScrollToTop(listRef);

  if (!isLoaded) {
    return (
      <ScrollContent>
        {error ? <ErrorState error={error} onRetry={refetch} /> : <ListSkeleton />}
      </ScrollContent>
    );
  }
  if (listView.allTunes.length === 0) {
    return (
      <ScrollContent>
        <EmptyList onSearch={onSearch} />
      </ScrollContent>
    );
  }
  return (
    <FlashList
      ref={listRef}
      data={listView.visibleTunes}
      keyExtractor={({ id }) => id}
      renderItem={({ item: tune }) => (
        <TuneRow
          tune={tune}
          playCount={listView.playCountByTuneId.get(tune.id)}
          isSelected={selection.selectedIds?.has(tune.id)}
          onToggle={selection.toggleTune}
        />
      )}
      ItemSeparatorComponent={Divider}
      ListHeaderComponent={
        <View style={styles.header}>
          <OfflineNotice isRefetchError={error !== null} />
          <StatusTabs {...listView} />
          {listView.view.status !== 'known' && <LearnNextEntry />}
          {listView.hasTunesWithStatus && <SortAndFilterChips {...listView} />}
        </View>
      }
      ListEmptyComponent={<EmptyView {...listView} onSearch={onSearch} />}
      // By default the list would follow its first row to wherever a new sort order puts it.
      maintainVisibleContentPosition={{ disabled: true }}
      refreshControl={refreshControl}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SCREEN_MARGIN, paddingBottom: SPACING.lg },
  header: { gap: SPACING.md },
  skeletonRow: { gap: SPACING.sm, paddingTop: SPACING.lg },
});
