import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { EmptyState } from '../../components/empty-state.tsx';
import { ScrollContent } from '../../components/scroll-content.tsx';
import { ActionBar } from './action-bar.tsx';

/** An EmptyState whose buttons, `children`, are at the bottom of the screen. */
export function MessageView({
  children,
  ...props
}: ComponentProps<typeof EmptyState>): ReactElement {
  return (
    <>
      <ScrollContent alwaysBounceVertical={false} contentContainerStyle={styles.content}>
        <EmptyState {...props} />
      </ScrollContent>
      <ActionBar>{children}</ActionBar>
    </>
  );
}

const styles = StyleSheet.create({ content: { paddingBottom: 0 } });
