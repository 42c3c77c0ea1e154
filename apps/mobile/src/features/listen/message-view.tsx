import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { EmptyState } from '../../components/empty-state.tsx';
import { ScrollContent } from '../../components/scroll-content.tsx';
import { ActionBar } from './action-bar.tsx';

/** In a shorter window, or with larger text, the message needs the picture's room. */
const MIN_HEIGHT_WITH_PICTURE = 640;

/** An EmptyState whose buttons, `children`, are at the bottom of the screen. */
export function MessageView({
  children,
  title,
  message,
  ...picture
}: ComponentProps<typeof EmptyState>): ReactElement {
  const { height, fontScale } = useWindowDimensions();
  const hasPicture = height / fontScale >= MIN_HEIGHT_WITH_PICTURE;
  return (
    <>
      <ScrollContent alwaysBounceVertical={false} contentContainerStyle={styles.content}>
        <EmptyState title={title} message={message} {...(hasPicture && picture)} />
      </ScrollContent>
      <ActionBar>{children}</ActionBar>
    </>
  );
}

const styles = StyleSheet.create({ content: { paddingBottom: 0 } });
