import { fireEvent, render, screen } from '@testing-library/react-native';

import { Text } from '../../atoms/Text/Text';
import { BaseList } from './BaseList';

// FlashList schedules updates for the next frame, which would run outside `act`.
jest.useFakeTimers();

const renderItem = ({ item }) => <Text>{item}</Text>;

function findLayoutHandler(element) {
  return element.props.onLayout ?? findLayoutHandler(element.parent);
}

function setListWidth(width) {
  fireEvent(screen.root, 'layout', { nativeEvent: { layout: { width } } });
}

test('ignores a late layout event of a removed row', () => {
  render(<BaseList data={['Agus', 'Bayu']} renderItem={renderItem} />);
  const handleLayout = findLayoutHandler(screen.getByText('Bayu'));

  screen.rerender(<BaseList data={['Agus']} renderItem={renderItem} />);

  expect(() => handleLayout({ nativeEvent: { layout: { width: 390, height: 60 } } })).not.toThrow();
});

test('renders no rows while its screen is hidden', () => {
  render(<BaseList data={['Agus']} renderItem={renderItem} />);

  setListWidth(0);

  expect(screen.queryByText('Agus')).toBeNull();
});

test('shows a row that was added while its screen was hidden', () => {
  render(<BaseList data={[]} renderItem={renderItem} />);
  setListWidth(0);
  screen.rerender(<BaseList data={['Agus']} renderItem={renderItem} />);

  setListWidth(390);

  expect(screen.getByText('Agus')).toBeOnTheScreen();
});
