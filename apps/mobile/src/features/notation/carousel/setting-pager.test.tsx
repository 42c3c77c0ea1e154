import { expect, jest, test } from '@jest/globals';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { ScrollView } from 'react-native';
import { SettingPager } from './setting-pager.tsx';

const PAGE_WIDTH = 300;

function buildPager(pageCount: number, pageIndex: number) {
  return <SettingPager pageCount={pageCount} pageIndex={pageIndex} pageWidth={PAGE_WIDTH} />;
}

function emitLayout(pageCount: number) {
  return fireEvent(
    screen.getByTestId('setting-pager'),
    'contentSizeChange',
    pageCount * PAGE_WIDTH,
  );
}

test('scrolls to an added page once that page is laid out', async () => {
  const scrollTo = jest.mocked(ScrollView.prototype.scrollTo);
  const { rerender } = await render(buildPager(2, 0));
  await emitLayout(2);
  await rerender(buildPager(10, 6));
  scrollTo.mockClear();

  await emitLayout(10);

  expect(scrollTo).toHaveBeenCalledWith({ x: 6 * PAGE_WIDTH, animated: false });
});
