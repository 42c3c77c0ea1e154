import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { EmptyState } from '../../components/empty-state.tsx';
import { ScrollContent } from '../../components/scroll-content.tsx';
import { ActionBar } from './action-bar.tsx';
import { useIsShortWindow } from './use-is-short-window.ts';

/** An EmptyState whose buttons, `children`, are at the bottom of the screen. */
export function MessageView({
  children,
  title,
  message,
  ...illustrationProps
}: ComponentProps<typeof EmptyState>): ReactElement {
  const hasIllustration = !useIsShortWindow();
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
