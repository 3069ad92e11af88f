import { screen } from '@testing-library/react-native';

import { BRANCH, BUSINESS } from '../../test/builders';
import { renderScreen } from '../../test/renderScreen';
import { AppScreen } from './AppScreen';

test('names the business and the active branch', async () => {
  await renderScreen(() => <AppScreen title="Queue" />);

  expect(screen.getByText(`${BUSINESS.name} · ${BRANCH.name}`)).toBeOnTheScreen();
});

test('names only the business on a business-wide screen', async () => {
  await renderScreen(() => <AppScreen businessWide title="Vouchers" />);

  expect(screen.getByText(BUSINESS.name)).toBeOnTheScreen();
});
