import { render, screen } from '@testing-library/react-native';

import { FittedText } from './FittedText';

test('a single word shrinks on one line', () => {
  render(<FittedText>Pembayaran</FittedText>);

  expect(screen.getByText('Pembayaran').props).toMatchObject({
    numberOfLines: 1,
    adjustsFontSizeToFit: true,
  });
});

test('a phrase can wrap', () => {
  render(<FittedText>~1 jam 25 mnt</FittedText>);

  expect(screen.getByText('~1 jam 25 mnt')).toHaveProp('numberOfLines', 2);
});
