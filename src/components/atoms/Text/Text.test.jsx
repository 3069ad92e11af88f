import { render, screen } from '@testing-library/react-native';

import { Text } from './Text';

test('text that shrinks to fit has no fixed line height', () => {
  render(
    <Text adjustsFontSizeToFit variant="heading">
      Rp50.000
    </Text>,
  );

  expect(screen.getByText('Rp50.000')).toHaveStyle({ lineHeight: null });
});
