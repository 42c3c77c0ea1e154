import type { SessionFields } from '@tune-tracker/core/api/sessions.ts';
import { useRef, type ComponentRef, type RefObject } from 'react';
import type { FieldErrors } from 'react-hook-form';
import type { LayoutChangeEvent, ScrollView } from 'react-native';
import { SPACING } from '../../theme/tokens.ts';

interface ErrorScrolling {
  recordScheduleLayout: (event: LayoutChangeEvent) => void;
  recordTimeZoneLayout: (event: LayoutChangeEvent) => void;
  scrollToError: (errors: FieldErrors<SessionFields>) => void;
}

/** Scrolls to the first section of the form that has an error, because Save is outside the scroll view. */
export function useScrollToError(
  scrollRef: RefObject<ComponentRef<typeof ScrollView> | null>,
): ErrorScrolling {
  const scheduleOffset = useRef(0);
  const timeZoneOffset = useRef(0);

  function getErrorOffset(errors: FieldErrors<SessionFields>): number {
    if (errors.name ?? errors.venueName) return 0;
    const scheduleError =
      errors.weekdays ?? errors.weeksOfMonth ?? errors.anchorDate ?? errors.note;
    return (scheduleError ? scheduleOffset.current : timeZoneOffset.current) - SPACING.sm;
  }

  return {
    recordScheduleLayout({ nativeEvent }) {
      scheduleOffset.current = nativeEvent.layout.y;
    },
    recordTimeZoneLayout({ nativeEvent }) {
      timeZoneOffset.current = nativeEvent.layout.y;
    },
    scrollToError: (errors) => scrollRef.current?.scrollTo({ y: getErrorOffset(errors) }),
  };
}
