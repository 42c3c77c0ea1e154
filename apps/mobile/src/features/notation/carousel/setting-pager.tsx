import {
  useEffect,
  useRef,
  useState,
  type ComponentRef,
  type ReactElement,
  type ReactNode,
} from 'react';
import {
  ScrollView,
  StyleSheet,
  View,
  type NativeScrollEvent,
  type NativeSyntheticEvent,
} from 'react-native';
import { SkeletonBlock } from '../../../components/skeleton.tsx';
import { SPACING } from '../../../theme/tokens.ts';

export const PAGE_PADDING = SPACING.sm;

const SCROLL_EVENT_INTERVAL_MS = 32;
const PLACEHOLDER_LINE_INDEXES = [0, 1, 2, 3];
const PLACEHOLDER_LINE_HEIGHT = 22;

interface SettingPagerProps {
  pageCount: number;
  pageIndex: number;
  pageWidth: number;
  onPageChange: (pageIndex: number) => void;
  /** The content of the page at `pageIndex`, the only one that is mounted. */
  children: ReactNode;
}

function PagePlaceholder(): ReactElement {
  return (
    <View style={styles.placeholder}>
      {PLACEHOLDER_LINE_INDEXES.map((lineIndex) => (
        <SkeletonBlock key={lineIndex} height={PLACEHOLDER_LINE_HEIGHT} />
      ))}
    </View>
  );
}

/** Pages by swiping. The page changes as soon as its neighbour is more than half in view. */
export function SettingPager({
  pageCount,
  pageIndex,
  pageWidth,
  onPageChange,
  children,
}: SettingPagerProps): ReactElement {
  const scrollViewRef = useRef<ComponentRef<typeof ScrollView>>(null);
  const scrolledPageIndexRef = useRef(0);
  const [contentWidth, setContentWidth] = useState(0);
  // The platform clamps a scroll offset to the pages that it has laid out.
  const isLaidOut = Math.round(contentWidth / pageWidth) === pageCount;

  // Follows a `pageIndex` that did not come from a swipe.
  useEffect(() => {
    if (!isLaidOut || scrolledPageIndexRef.current === pageIndex) return;
    scrolledPageIndexRef.current = pageIndex;
    scrollViewRef.current?.scrollTo({ x: pageIndex * pageWidth, animated: false });
  }, [pageIndex, pageWidth, isLaidOut]);

  function handleScroll({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>): void {
    const nearestIndex = Math.round(nativeEvent.contentOffset.x / pageWidth);
    const scrolledPageIndex = Math.max(0, Math.min(nearestIndex, pageCount - 1));
    if (scrolledPageIndex === scrolledPageIndexRef.current) return;
    scrolledPageIndexRef.current = scrolledPageIndex;
    onPageChange(scrolledPageIndex);
  }

  return (
    <ScrollView
      ref={scrollViewRef}
      testID="setting-pager"
      horizontal
      pagingEnabled
      scrollEnabled={pageCount > 1}
      showsHorizontalScrollIndicator={false}
      scrollEventThrottle={SCROLL_EVENT_INTERVAL_MS}
      onScroll={handleScroll}
      onContentSizeChange={(width) => setContentWidth(width)}
    >
      {Array.from({ length: pageCount }, (_unused, index) => (
        <View key={index} style={[styles.page, { width: pageWidth }]}>
          {index === pageIndex && children}
          {Math.abs(index - pageIndex) === 1 && <PagePlaceholder />}
        </View>
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  page: { paddingHorizontal: PAGE_PADDING },
  placeholder: { position: 'absolute', inset: PAGE_PADDING, justifyContent: 'space-around' },
});
