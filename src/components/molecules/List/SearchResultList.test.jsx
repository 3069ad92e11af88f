import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { ScrollView } from 'react-native';

import { Text } from '../../atoms/Text/Text';
import { SearchResultList } from './SearchResultList';

// FlashList schedules updates for the next frame, which would run outside `act`.
jest.useFakeTimers();

// The height that `test/setup.js` gives every row.
const ROW_HEIGHT = 60;

const buildResults = (prefix) =>
  Array.from({ length: 250 }, (_, index) => ({ id: `${prefix} ${index + 1}` }));

const renderItem = ({ item }) => <Text>{item.id}</Text>;

const buildList = (query) => (
  <SearchResultList searchKey={query} data={buildResults(query)} renderItem={renderItem} />
);

const countRows = () => screen.getAllByText(/^(Agus|Bayu) /).length;

function scrollToRow(rowIndex) {
  fireEvent.scroll(screen.UNSAFE_getByType(ScrollView), {
    nativeEvent: { contentOffset: { x: 0, y: rowIndex * ROW_HEIGHT } },
  });
  act(() => jest.runOnlyPendingTimers());
}

test('scrolling reaches the last result', () => {
  render(buildList('Agus'));

  [50, 100, 150, 210].forEach(scrollToRow);

  expect(screen.getByText('Agus 250')).toBeOnTheScreen();
});

test('renders more offscreen rows once the user scrolls', () => {
  render(buildList('Agus'));
  const rowCountAtTop = countRows();

  scrollToRow(1);

  expect(countRows()).toBeGreaterThan(rowCountAtTop + 5);
});

test('drops the offscreen rows when it returns to the top', () => {
  render(buildList('Agus'));
  scrollToRow(1);
  const rowCountWhileScrolled = countRows();

  screen.rerender(buildList('Bayu'));
  scrollToRow(0);

  expect(countRows()).toBeLessThan(rowCountWhileScrolled - 3);
});
