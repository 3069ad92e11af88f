import { screen } from '@testing-library/react-native';

import { BRANCH, BUSINESS } from '../../test/builders';
import { renderScreen } from '../../test/renderScreen';
import { AppScreen } from './AppScreen';

test("truncates the business's name before the active branch's", async () => {
  await renderScreen(() => <AppScreen title="Queue" />);

  expect(screen.getByText(BRANCH.name)).toHaveStyle({ flexShrink: 0 });
  expect(screen.getByText(`· ${BUSINESS.name}`)).toHaveStyle({ flexShrink: 1 });
});

test('names only the business on a business-wide screen', async () => {
  await renderScreen(() => <AppScreen businessWide title="Vouchers" />);

  expect(screen.getByText(BUSINESS.name)).toBeOnTheScreen();
  expect(screen.queryByText(BRANCH.name)).toBeNull();
});
