import { render, screen } from '@testing-library/react-native';

import { Text } from '../../atoms/Text/Text';
import { BaseList } from './BaseList';

// FlashList schedules updates for the next frame, which would run outside `act`.
jest.useFakeTimers();

const renderItem = ({ item }) => <Text>{item}</Text>;

function findLayoutHandler(element) {
  return element.props.onLayout ?? findLayoutHandler(element.parent);
}

test('ignores a late layout event of a removed row', () => {
  render(<BaseList data={['Agus', 'Bayu']} renderItem={renderItem} />);
  const handleLayout = findLayoutHandler(screen.getByText('Bayu'));

  screen.rerender(<BaseList data={['Agus']} renderItem={renderItem} />);

  expect(() => handleLayout({ nativeEvent: { layout: { width: 390, height: 60 } } })).not.toThrow();
});
