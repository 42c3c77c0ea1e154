import { expect, jest, test } from '@jest/globals';
import { renderHook } from '@testing-library/react-native';
import { SPACING } from '../../theme/tokens.ts';
import { useScrollToError } from './use-scroll-to-error.ts';

const SCHEDULE_OFFSET = 250;
const TIME_ZONE_OFFSET = 600;

test.each([
  [{ venueName: {}, weekdays: {}, timezone: {} }, 0],
  [{ note: {}, timezone: {} }, SCHEDULE_OFFSET - SPACING.sm],
  [{ timezone: {} }, TIME_ZONE_OFFSET - SPACING.sm],
])(
  'for errors=%j, scrolls to the first invalid section at y=%i',
  async (errors, expectedOffset) => {
    const scrollTo = jest.fn();
    const { result } = await renderHook(() => useScrollToError({ current: { scrollTo } }));
    result.current.recordScheduleLayout({ nativeEvent: { layout: { y: SCHEDULE_OFFSET } } });
    result.current.recordTimeZoneLayout({ nativeEvent: { layout: { y: TIME_ZONE_OFFSET } } });

    result.current.scrollToError(errors);

    expect(scrollTo).toHaveBeenCalledWith({ y: expectedOffset });
  },
);
