import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { EmptyState } from '../../components/empty-state.tsx';
import { ScrollContent } from '../../components/scroll-content.tsx';
import { ActionBar } from './action-bar.tsx';

/** In a shorter window, or with larger text, the illustration is omitted so that the message fits. */
const MIN_HEIGHT_WITH_ILLUSTRATION = 640;

/** An EmptyState whose buttons, `children`, are at the bottom of the screen. */
export function MessageView({
  children,
  title,
  message,
  ...illustrationProps
}: ComponentProps<typeof EmptyState>): ReactElement {
  const { height, fontScale } = useWindowDimensions();
  const hasIllustration = height / fontScale >= MIN_HEIGHT_WITH_ILLUSTRATION;
  return (
    <>
      <ScrollContent alwaysBounceVertical={false} contentContainerStyle={styles.content}>
        <EmptyState title={title} message={message} {...(hasIllustration && illustrationProps)} />
      </ScrollContent>
      <ActionBar>{children}</ActionBar>
    </>
  );
}

const styles = StyleSheet.create({ content: { paddingBottom: 0 } });
