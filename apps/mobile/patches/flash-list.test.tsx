import { expect, jest, test } from '@jest/globals';
import { FlashList } from '@shopify/flash-list';
import { render } from '@testing-library/react-native';
import { Text, View } from 'react-native';

test('FlashList ignores a layout event for a row that has left the data', async () => {
  const Cell = jest.fn((props) => <View {...props} />);
  const renderList = (data) => (
    <FlashList
      data={data}
      CellRendererComponent={Cell}
      renderItem={({ item }) => <Text>{item}</Text>}
    />
  );
  const { rerender } = await render(renderList(['reel', 'jig', 'polka']));
  const [{ onLayout }] = Cell.mock.calls.findLast(([{ index }]) => index === 2);

  await rerender(renderList(['reel']));

  expect(() => onLayout({ nativeEvent: { layout: { width: 100, height: 100 } } })).not.toThrow();
});
